import { useStore } from 'zustand';

import { useStores } from '@Contexts/StoresProvider';
import type { Collection, StoredRecord } from '@Services/Storage/Collection';
import type { RecordReader } from '@Services/Storage/RecordReader';

/** Returns a reader whose identity changes after each write and when the account changes. */
export function useRecords<Item extends StoredRecord>(
  collection: Collection<Item>,
): RecordReader<Item> {
  const stores = useStores();
  useStore(stores.activeOwnerStore);
  return useStore(stores.getReaderStore(collection));
}
