/** Every call is synchronous and may throw. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  /** Scans every key of the file. */
  listKeys(prefix: string): string[];
}

export interface StorageService {
  /** Holds shifts, pay and text derived from them. Excluded from cloud backup and from sync. */
  openDeviceStorage(): KeyValueStorage;
  /** Opens one of the files that hold the other records of an account, or of the guest. */
  openAccountStorage(fileName: string): KeyValueStorage;
}
