import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand';

import { logError } from '../lib/logError';
import { SECOND_MS } from '../lib/time';
import type { Account } from '../session/Account';
import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './httpClient';
import type { Schemas } from './types';

const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;

type EmptyPayload = Record<string, never>;

export interface ServerEvents {
  /** Fires after every connection; events before it may have been lost. */
  connect: undefined;
  'account:update': EmptyPayload;
  'conversation:remove': Schemas['ConversationRemoval'];
  'conversation:update': Schemas['Conversation'];
  'message:new': Schemas['Message'];
  'message:read': Schemas['ReadReceipt'];
  'session:revoked': Schemas['Revocation'];
  'sync:required': EmptyPayload;
  'visibility:update': EmptyPayload;
}

export interface ClientEvents {
  'message:read': { payload: Schemas['MarkRead']; ack: EmptyPayload };
  'message:send': {
    payload: Schemas['SendMessage'];
    ack: Schemas['SendMessageAck'];
  };
}

type HandshakeError = Error & { data?: Schemas['Error'] };
type RefusalCode = Schemas['ErrorCode'] | Schemas['RevocationReason'];

/**
 * The account's Socket.IO connection. socket.io-client reconnects after a
 * transport failure; this class reconnects after a refusal by the server.
 */
export class SocketClient {
  readonly store = createStore(() => ({ isConnected: false }));

  private readonly socket: Socket;
  private isStarted = false;
  private handshakeToken = '';
  private refusalCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly account: Account) {
    this.socket = io(account.config.apiUrl, {
      auth: setAuth => {
        this.handshakeToken = account.tokens.getAccessToken();
        setAuth({ token: this.handshakeToken });
      },
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      timeout: REQUEST_TIMEOUT_MS,
      transports: ['websocket'],
    });
    this.socket.on('connect', () => {
      this.refusalCount = 0;
      this.store.setState({ isConnected: true });
    });
    this.socket.on('disconnect', reason => {
      this.store.setState({ isConnected: false });
      if (reason === 'io server disconnect') {
        this.scheduleReconnect();
      }
    });
    this.socket.on('connect_error', (error: HandshakeError) => {
      if (!this.socket.active) {
        this.scheduleReconnect();
        this.handleRefusal(error.data?.code);
      }
    });
    this.on('session:revoked', ({ code }) => this.handleRefusal(code));

    // A connection from before a network change can stay open but carry nothing.
    const { appState, connectivity } = account.gateways;
    account.onClose(connectivity.onChange(() => this.reconnect()));
    account.onClose(
      appState.onChange(isForeground => {
        if (isForeground && !this.socket.connected) {
          this.reconnect();
        }
      }),
    );
    account.onClose(() => {
      this.socket.off();
      this.stop();
    });
  }

  /** Connects, and stays connected in the background too. Idempotent. */
  start(): void {
    if (!this.isStarted) {
      this.isStarted = true;
      this.reconnect();
    }
  }

  isConnected(): boolean {
    return this.socket.connected;
  }

  /** Returns the unsubscribe function. Closing the account unsubscribes too. */
  on<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): () => void {
    this.socket.on<string>(name, listener);
    return () => this.socket.off<string>(name, listener);
  }

  /** Resolves to the ack. Rejects with an `ApiError`, as an HTTP request does. */
  async request<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name]['payload'],
  ): Promise<ClientEvents[Name]['ack']> {
    // socket.io-client would buffer the event, outside the outbox's order.
    if (!this.socket.connected) {
      throw new ApiError({ code: 'network_error', message: 'Not connected' });
    }
    const connectionId = this.socket.id;
    const ack = await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(name, payload)
      .catch((error: Error) => {
        if (this.socket.connected && this.socket.id === connectionId) {
          this.reconnect();
        }
        throw new ApiError({ code: 'timeout', message: error.message });
      });
    if (ack.error) {
      throw new ApiError(ack.error);
    }
    return ack;
  }

  private stop(): void {
    this.isStarted = false;
    this.reconnect();
  }

  /** Drops the connection and any backoff, then connects if that is possible. */
  private reconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket.disconnect();
    if (this.isStarted && this.account.gateways.connectivity.isOnline()) {
      this.socket.connect();
    }
  }

  private scheduleReconnect(): void {
    const maxDelayMs = Math.min(
      2 * SECOND_MS * 2 ** this.refusalCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.refusalCount += 1;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(
      () => this.reconnect(),
      maxDelayMs * (0.5 + Math.random() / 2),
    );
  }

  private handleRefusal(code: RefusalCode | undefined): void {
    switch (code) {
      case 'not_authenticated':
      case 'session_ended':
      case 'token_expired':
        this.refreshToken();
        break;
      case 'account_banned':
      case 'account_ineligible':
        this.stop();
        this.account.handleApiError({ code });
        break;
    }
  }

  /** A refused refresh closes the account; any other failure leaves the backoff. */
  private refreshToken(): void {
    this.account.tokens.refreshAccessToken(this.handshakeToken).then(
      () => this.refusalCount <= 1 && this.reconnect(),
      error => logError('Refreshing the socket token', error),
    );
  }
}

export function createSocketClient(account: Account): SocketClient {
  return new SocketClient(account);
}
