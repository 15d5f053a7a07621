import AsyncStorage from '@react-native-async-storage/async-storage';

import { logError } from '../lib/logError';
import {
  StoredValue,
  type StoredRecord,
  type StoredValueDefinition,
} from './StoredValue';

/**
 * The AsyncStorage entries of one account, or of the device. All are read at
 * load, so that every later read is synchronous.
 */
export class ScopedStorage {
  private readonly openValues = new Map<string, unknown>();
  private isClosed = false;

  private constructor(
    private readonly keyPrefix: string,
    private readonly records: Map<string, StoredRecord>,
  ) {}

  static loadForDevice(): Promise<ScopedStorage> {
    return ScopedStorage.load('device/');
  }

  static loadForAccount(accountId: string): Promise<ScopedStorage> {
    return ScopedStorage.load(`account/${accountId}/`);
  }

  private static async load(keyPrefix: string): Promise<ScopedStorage> {
    const keys = await AsyncStorage.getAllKeys();
    const entries = await AsyncStorage.multiGet(
      keys.filter(key => key.startsWith(keyPrefix)),
    );
    const records = new Map<string, StoredRecord>();
    for (const [key, json] of entries) {
      try {
        if (json !== null) {
          records.set(key, JSON.parse(json));
        }
      } catch (error) {
        // One corrupt entry must not keep the app, and Panic, from opening.
        logError(`Reading ${key}`, error);
      }
    }
    return new ScopedStorage(keyPrefix, records);
  }

  /** Returns the same instance for every call with the same `name`. */
  open<T>(definition: StoredValueDefinition<T>): StoredValue<T> {
    const key = this.keyPrefix + definition.name;
    if (!this.openValues.has(key)) {
      this.openValues.set(
        key,
        new StoredValue(definition, this.records.get(key), record =>
          this.writeRecord(key, record),
        ),
      );
    }
    return this.openValues.get(key) as StoredValue<T>;
  }

  /** Ends writing, so that a late response cannot restore erased data. */
  close(): void {
    this.isClosed = true;
  }

  async erase({ keepUnsent }: { keepUnsent: boolean }): Promise<void> {
    const keys = [...this.records]
      .filter(([, record]) => !(keepUnsent && record.isUnsent))
      .map(([key]) => key);
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  }

  private async writeRecord(key: string, record: StoredRecord): Promise<void> {
    if (!this.isClosed) {
      this.records.set(key, record);
      await AsyncStorage.setItem(key, JSON.stringify(record));
    }
  }
}
