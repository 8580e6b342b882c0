import type { KeyValueStorage } from '../../frontend/src/services/storage/keyValueStorage';

type KeyPredicate = (key: string) => boolean;

/** An in-memory AsyncStorage whose reads and writes can be made to fail. Like iOS, it has no rollback. */
export class MemoryStorage implements KeyValueStorage {
  isReadFailing: KeyPredicate = () => false;
  isWriteFailing: KeyPredicate = () => false;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.readValue(key)]);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    if (pairs.length === 0) {
      throw new Error('multiSet requires at least one pair');
    }
    for (const [key, value] of pairs) {
      this.assertWritable(key);
      this.values.set(key, value);
    }
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.assertWritable(key);
      this.values.delete(key);
    }
  }

  private readValue(key: string): string | null {
    if (this.isReadFailing(key)) {
      throw new Error(`Injected read failure for key ${key}`);
    }
    return this.values.get(key) ?? null;
  }

  private assertWritable(key: string): void {
    if (this.isWriteFailing(key)) {
      throw new Error(`Injected write failure for key ${key}`);
    }
  }
}
