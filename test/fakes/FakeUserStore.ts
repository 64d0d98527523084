import type { StorageKey, UserStore } from '../../src/types';

export class FakeUserStore implements UserStore {
  values: Partial<Record<StorageKey, string>> = {};
  shouldFailSave = false;
  unreadableKeys: StorageKey[] = [];
  /** Awaited before each save completes. */
  beforeSave = async () => {};

  /** A string is stored as it is, so it can be corrupt. Any other value is stored as JSON. */
  constructor(values: Partial<Record<StorageKey, unknown>> = {}) {
    for (const [key, value] of Object.entries(values)) {
      this.values[key] = typeof value === 'string' ? value : JSON.stringify(value);
    }
  }

  async load(key: StorageKey) {
    if (this.unreadableKeys.includes(key)) throw new Error(`Cannot load key "${key}"`);
    return this.values[key] ?? null;
  }

  async save(key: StorageKey, value: string) {
    await this.beforeSave();
    if (this.shouldFailSave) throw new Error(`Cannot save key "${key}"`);
    this.values[key] = value;
  }

  readJson(key: StorageKey) {
    return JSON.parse(this.values[key] ?? 'null');
  }
}
