import type { ManagerOptions, SocketOptions } from 'socket.io-client';

import type { ServerEvents } from '../../src/api/socket';

type Listener = (payload?: unknown) => void;
type Options = Partial<ManagerOptions & SocketOptions>;

export interface SocketRequest {
  name: string;
  payload: any;
}

/** Returns the ack, or `NO_ACK`. */
export type RequestHandler = (request: SocketRequest) => unknown;

/** An ack that never arrives. */
export const NO_ACK = new Promise(() => {});

/** The part of socket.io-client's `Socket` that the app uses. */
class FakeConnection {
  id?: string;
  active = false;
  connected = false;

  private listeners: [string, Listener][] = [];
  private readonly pendingAcks = new Set<(error: Error) => void>();

  constructor(private readonly options: Options) {}

  on(name: string, listener: Listener): void {
    this.listeners.push([name, listener]);
  }

  off(name?: string, listener?: Listener): void {
    this.listeners = this.listeners.filter(
      entry => name && (entry[0] !== name || entry[1] !== listener),
    );
  }

  dispatch(name: string, payload?: unknown): void {
    this.listeners
      .filter(entry => entry[0] === name)
      .forEach(([, listener]) => listener(payload));
  }

  connect(): void {
    this.active = true;
    const getAuth = this.options.auth as (setAuth: Listener) => void;
    Promise.resolve().then(() => {
      if (this.active && !this.connected) {
        getAuth(auth => this.completeHandshake(auth as { token: string }));
      }
    });
  }

  disconnect(reason = 'io client disconnect'): void {
    this.active = false;
    if (this.connected) {
      this.connected = false;
      this.dispatch('disconnect', reason);
      this.pendingAcks.forEach(reject => reject(new Error('disconnected')));
    }
  }

  timeout(timeoutMs: number) {
    return {
      emitWithAck: (name: string, payload: unknown) => {
        let timer: ReturnType<typeof setTimeout>;
        return new Promise((resolve, reject) => {
          timer = setTimeout(() => reject(new Error('timed out')), timeoutMs);
          this.pendingAcks.add(reject);
          fakeSocket.requests.push({ name, payload });
          Promise.resolve({ name, payload })
            .then(fakeSocket.handleRequest)
            .then(resolve);
        }).finally(() => clearTimeout(timer));
      },
    };
  }

  private completeHandshake({ token }: { token: string }): void {
    fakeSocket.handshakeTokens.push(token);
    const code = fakeSocket.getRefusalCode(token);
    if (code) {
      this.active = false;
      this.dispatch('connect_error', { data: { code } });
    } else {
      this.id = `connection-${fakeSocket.handshakeTokens.length}`;
      this.connected = true;
      this.dispatch('connect');
    }
  }
}

let connection: FakeConnection | undefined;

function buildInitialState() {
  return {
    /** Every event that the app sent, in order. */
    requests: [] as SocketRequest[],
    handshakeTokens: [] as string[],
    handleRequest: (() => ({})) as RequestHandler,
    /** Returns an error code to refuse the handshake. */
    getRefusalCode: (_token: string): string | null => null,
  };
}

/** The server's end of the app's socket. Importing this module installs it. */
export const fakeSocket = {
  ...buildInitialState(),

  isConnected: (): boolean => connection?.connected ?? false,

  emit<Name extends keyof ServerEvents>(
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    connection?.dispatch(name, payload);
  },

  disconnect(): void {
    connection?.disconnect('io server disconnect');
  },
};

beforeEach(() => {
  connection = undefined;
  Object.assign(fakeSocket, buildInitialState());
  jest
    .spyOn(require('socket.io-client'), 'io')
    .mockImplementation(
      (_url, options) => (connection = new FakeConnection(options as Options)),
    );
});
