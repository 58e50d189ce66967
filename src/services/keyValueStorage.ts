/** Only a single `setItem` is atomic: a failed `multiSet` may have written some of its entries. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiSet(entries: readonly [key: string, value: string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
