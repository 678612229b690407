import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createMMKV } from 'react-native-mmkv';

import type { StorageService } from './StorageService';

// plugins/backupRules excludes this directory from Android's cloud backup by name.
const DEVICE_DIRECTORY = `${BlobUtil.fs.dirs.DocumentDir}/device-storage`;

// MMKV's default strategy discards the whole store after a checksum failure.
const RECOVERY_STRATEGY = 'recover-on-error';

export const mmkvStorageService: StorageService = {
  openDeviceStorage() {
    const storage = createMMKV({
      id: 'device',
      path: DEVICE_DIRECTORY,
      recoveryStrategy: RECOVERY_STRATEGY,
    });
    // The attribute needs an existing directory, which createMMKV has just created.
    if (Platform.OS === 'ios') void BlobUtil.ios.excludeFromBackupKey(DEVICE_DIRECTORY);
    return storage;
  },

  openAccountStorage: (ownerId) =>
    createMMKV({ id: `account-${ownerId}`, recoveryStrategy: RECOVERY_STRATEGY }),
};
