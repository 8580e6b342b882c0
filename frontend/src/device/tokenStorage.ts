/** Every method can reject, for example while the keychain is locked. */
export interface TokenStorageAdapter {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
