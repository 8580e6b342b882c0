import type { TokenStorageAdapter } from '../../frontend/src/device/tokenStorage';

export class MemoryTokenStorage implements TokenStorageAdapter {
  private token: string | null = null;

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
