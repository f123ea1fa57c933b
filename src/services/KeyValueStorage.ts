/** Synchronous, durable string storage. The mutating methods throw on failure. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  remove(key: string): void;
  /** Scans every key, so it is used only to recover from an unreadable index. */
  getAllKeys(): string[];
  clear(): void;
}
