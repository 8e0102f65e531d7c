/** Persistent text by key. Every method rejects on failure. */
export interface Store {
  /** Resolves to null for a key that has no value. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  /** Removes every key. */
  clear(): Promise<void>;
}
