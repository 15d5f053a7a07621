// Cuts HTTP and the app's socket while the device is offline. Must be evaluated
// before socket.io-client, which captures WebSocket at import.
import { subscribeToField } from '../../gateways/deviceState';
import { config } from '../config';
import { device } from './device';

const API_HOST = new URL(config.apiUrl).host;

function subscribeToDisconnect(listener: () => void): () => void {
  return subscribeToField(device.store, 'isOnline', isOnline => {
    if (!isOnline) {
      listener();
    }
  });
}

window.XMLHttpRequest = class extends XMLHttpRequest {
  send(body?: Document | XMLHttpRequestBodyInit | null): void {
    if (!device.getState().isOnline) {
      queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')));
      return;
    }
    const unsubscribe = subscribeToDisconnect(() => this.abort());
    this.addEventListener('loadend', unsubscribe);
    super.send(body);
  }
};

window.WebSocket = class extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (new URL(url).host !== API_HOST) {
      return;
    }
    const unsubscribe = subscribeToDisconnect(() => this.close());
    this.addEventListener('close', unsubscribe);
    if (!device.getState().isOnline) {
      this.close();
    }
  }
};
