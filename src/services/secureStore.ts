/** Small secrets, held in the iOS keychain or under an Android Keystore key. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  /** `key` may contain only letters, digits, ".", "-" and "_". */
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
