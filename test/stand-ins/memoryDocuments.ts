import type { DocumentStore } from '../../src/platform/files';

export class MemoryDocuments implements DocumentStore {
  readonly texts: Map<string, string>;
  /** While set, every write rejects with it. */
  writeError: Error | null = null;

  constructor(initialTexts: Record<string, string> = {}) {
    this.texts = new Map(Object.entries(initialTexts));
  }

  async listKeys() {
    return [...this.texts.keys()];
  }

  async readText(key: string) {
    return this.texts.get(key) ?? null;
  }

  async writeText(key: string, text: string) {
    if (!/^[a-z0-9-]+$/.test(key)) throw new Error(`invalid document key "${key}"`);
    if (this.writeError) throw this.writeError;
    this.texts.set(key, text);
  }

  async deleteKey(key: string) {
    this.texts.delete(key);
  }
}
