import type { SecureStorageService } from '@Services/SecureStorage/SecureStorageService';

export class MemorySecureStorageService implements SecureStorageService {
  readonly values = new Map<string, string>();

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.values.set(key, value);
  }

  async deleteItem(key: string) {
    this.values.delete(key);
  }
}
