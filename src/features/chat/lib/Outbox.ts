import { v4 as generateUuid } from 'uuid';

import {
  ApiError,
  hasErrorCode,
  type ErrorCode,
  type FieldErrorCode,
} from '../../../api/ApiError';
import type { Participant } from '../../../api/conversations';
import type { SocketClient } from '../../../api/socket';
import type { Schemas } from '../../../api/types';
import { logError, runDetached } from '../../../lib/logError';
import { SECOND_MS } from '../../../lib/time';
import type { Account } from '../../../session/Account';
import type {
  StoredValue,
  StoredValueDefinition,
} from '../../../storage/StoredValue';

export const RETRY_DELAY_MS = 3 * SECOND_MS;

/** `server_error` is absent, so that one bad message cannot block the queue. */
const TRANSIENT_CODES: ErrorCode[] = [
  'account_banned',
  'account_ineligible',
  'network_error',
  'not_authenticated',
  'rate_limited',
  'service_unavailable',
  'timeout',
];

export interface Refusal {
  code: ErrorCode;
  bodyErrorCode?: FieldErrorCode;
  /** Epoch milliseconds on the device's clock. */
  retryAt?: number;
}

export interface OutboxEntry {
  clientId: string;
  recipient: Participant;
  body: string;
  /** Epoch milliseconds. */
  createdAt: number;
  /** True once the socket has carried it, so the server may have stored it. */
  isTransmitted: boolean;
  /** Null while the message is pending. */
  refusal: Refusal | null;
}

export const storedOutbox: StoredValueDefinition<OutboxEntry[]> = {
  name: 'outbox',
  initialValue: [],
  isUnsent: true,
};

interface OutboxListener {
  onAck(entry: OutboxEntry, ack: Schemas['SendMessageAck']): void;
  onRefusal(entry: OutboxEntry): void;
}

/**
 * Sends stored messages in order, one ack at a time. An entry leaves only with
 * its ack, and the server answers a repeated `clientId` with the first ack.
 */
export class Outbox {
  private readonly entries: StoredValue<OutboxEntry[]>;
  private isSending = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    account: Account,
    private readonly socket: SocketClient,
    private readonly listener: OutboxListener,
  ) {
    this.entries = account.storage.open(storedOutbox);
    socket.on('connect', () => this.flush());
    account.onClose(() => clearTimeout(this.retryTimer));
  }

  enqueue(recipient: Participant, body: string): void {
    this.append({ clientId: generateUuid(), recipient, body });
  }

  /** Moves a refused entry to the end of the queue. */
  retry({ clientId, recipient, body }: OutboxEntry): void {
    this.append({ clientId, recipient, body });
  }

  remove(clientId: string): void {
    this.update(entries => entries.filter(item => item.clientId !== clientId));
  }

  /** Removes a pending entry. Returns false if it has left the device. */
  cancel(clientId: string): boolean {
    const isCancelable = this.entries
      .get()
      .some(item => item.clientId === clientId && !item.isTransmitted);
    if (isCancelable) {
      this.remove(clientId);
    }
    return isCancelable;
  }

  /** Oldest first. */
  listEntries(userId: string): OutboxEntry[] {
    return this.entries.get().filter(item => item.recipient.userId === userId);
  }

  private append(
    fields: Pick<OutboxEntry, 'clientId' | 'recipient' | 'body'>,
  ): void {
    this.update(entries => [
      ...entries.filter(item => item.clientId !== fields.clientId),
      { ...fields, createdAt: Date.now(), isTransmitted: false, refusal: null },
    ]);
    this.flush();
  }

  private update(getNext: (entries: OutboxEntry[]) => OutboxEntry[]): void {
    runDetached('Storing the outbox', this.entries.update(getNext));
  }

  private updateEntry(clientId: string, changes: Partial<OutboxEntry>): void {
    this.update(entries =>
      entries.map(item =>
        item.clientId === clientId ? { ...item, ...changes } : item,
      ),
    );
  }

  private flush(): void {
    const entry = this.entries.get().find(item => item.refusal === null);
    if (entry && !this.isSending && this.socket.isConnected()) {
      clearTimeout(this.retryTimer);
      runDetached('Sending a message', this.send(entry));
    }
  }

  private async send(entry: OutboxEntry): Promise<void> {
    const { clientId, recipient, body } = entry;
    this.isSending = true;
    this.updateEntry(clientId, { isTransmitted: true });
    try {
      const payload = { clientId, recipientId: recipient.userId, body };
      const ack = await this.socket.request('message:send', payload);
      this.listener.onAck(entry, ack);
      this.remove(clientId);
    } catch (error) {
      if (hasErrorCode(error, ...TRANSIENT_CODES)) {
        this.scheduleRetry(error);
        return;
      }
      this.updateEntry(clientId, { refusal: buildRefusal(error) });
      this.listener.onRefusal(entry);
    } finally {
      this.isSending = false;
    }
    this.flush();
  }

  /** While disconnected, the next `connect` event retries instead. */
  private scheduleRetry({ retryAfterSeconds }: ApiError): void {
    if (this.socket.isConnected()) {
      this.retryTimer = setTimeout(
        () => this.flush(),
        retryAfterSeconds ? retryAfterSeconds * SECOND_MS : RETRY_DELAY_MS,
      );
    }
  }
}

function buildRefusal(error: unknown): Refusal {
  if (!(error instanceof ApiError)) {
    logError('Sending a message', error);
    return { code: 'server_error' };
  }
  const { code, fields, retryAfterSeconds } = error;
  return {
    code,
    bodyErrorCode: fields.body,
    retryAt: retryAfterSeconds && Date.now() + retryAfterSeconds * SECOND_MS,
  };
}
