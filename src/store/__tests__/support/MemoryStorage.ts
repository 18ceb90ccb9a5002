/** Android's AsyncStorage writes a larger value, but cannot read it back. */
const MAX_READABLE_BYTES = 2_000_000;

/** A phone's key-value storage. Reads and writes fail for the keys in the two sets. */
export class MemoryStorage {
  unreadableKeys = new Set();
  unwritableKeys = new Set();

  constructor(values = {}) {
    this.values = { ...values };
  }

  async getItem(key) {
    if (this.unreadableKeys.has(key) || this.countBytes(key) > MAX_READABLE_BYTES) {
      throw new Error(`getItem failed for key ${key}`);
    }
    return this.values[key] ?? null;
  }

  async setItem(key, value) {
    if (this.unwritableKeys.has(key)) {
      throw new Error(`setItem failed for key ${key}`);
    }
    this.values[key] = value;
  }

  async removeItem(key) {
    delete this.values[key];
  }

  countBytes(key) {
    return Buffer.byteLength(this.values[key] ?? "");
  }

  findKeysContaining(text) {
    return Object.keys(this.values).filter((key) => (key + this.values[key]).includes(text));
  }
}
