/** The part of MMKV's interface that the app uses. Every call is synchronous and may throw. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

export interface StorageService {
  /** Holds shifts, pay and text derived from them. Excluded from cloud backup and from sync. */
  openDeviceStorage(): KeyValueStorage;
  /** Holds the other records of one account, or of the guest. */
  openAccountStorage(ownerId: string): KeyValueStorage;
}
