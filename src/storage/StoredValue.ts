import { createStore, type StoreApi } from 'zustand';

export interface StoredValueDefinition<T> {
  /** Part of the storage key. Renaming it loses what members stored. */
  name: string;
  initialValue: T;
  /**
   * One function per format change: entry `n` converts version `n + 1` to
   * version `n + 2`. A value without migrations has version 1.
   */
  migrations?: ((storedValue: never) => unknown)[];
  /** Unsent input and pending work, which survive a forced sign-out. */
  isUnsent?: boolean;
}

export interface StoredRecord {
  version: number;
  isUnsent: boolean;
  value: unknown;
}

/** An observable value that is written to the device on each change. */
export class StoredValue<T> {
  readonly store: StoreApi<T>;

  constructor(
    private readonly definition: StoredValueDefinition<T>,
    record: StoredRecord | undefined,
    private readonly writeRecord: (record: StoredRecord) => Promise<void>,
  ) {
    this.store = createStore(() =>
      record ? migrateRecord(definition, record) : definition.initialValue,
    );
  }

  get(): T {
    return this.store.getState();
  }

  /** Subscribers see `value` at once; resolves when it is on disk. */
  set(value: T): Promise<void> {
    // Queued first, so that a subscriber's own write reaches the disk later.
    const write = this.writeRecord({
      version: (this.definition.migrations?.length ?? 0) + 1,
      isUnsent: this.definition.isUnsent ?? false,
      value,
    });
    this.store.setState(() => value, true);
    return write;
  }

  update(getNextValue: (value: T) => T): Promise<void> {
    return this.set(getNextValue(this.get()));
  }

  subscribe(listener: (value: T, previousValue: T) => void): () => void {
    return this.store.subscribe(listener);
  }
}

function migrateRecord<T>(
  { migrations = [] }: StoredValueDefinition<T>,
  record: StoredRecord,
): T {
  return migrations
    .slice(record.version - 1)
    .reduce((value, migrate) => migrate(value as never), record.value) as T;
}
