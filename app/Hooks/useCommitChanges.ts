import { useCallback } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresProvider';
import type { RecordChange } from '@Stores/recordChanges';
import type { RecordStores } from '@Stores/RecordStores';

import { showErrorMessage, showSuccessMessage } from './flashMessages';

/** Returns whether `changes` were saved. With `undoMessage`, shows it with an Undo button. */
export type CommitChanges = (changes: readonly RecordChange[], undoMessage?: string) => boolean;

function applyOrReport(
  stores: RecordStores,
  changes: readonly RecordChange[],
): RecordChange[] | undefined {
  try {
    return stores.applyChanges(changes);
  } catch (error) {
    console.error('applyChanges failed', error);
    showErrorMessage("That couldn't be saved. Free up some space on your phone and try again.");
    return undefined;
  }
}

/** The way that screens write records. A failed write is reverted and shown to the user. */
export function useCommitChanges(): CommitChanges {
  const stores = useStores();
  const { haptics } = useServices();

  return useCallback(
    (changes, undoMessage) => {
      const owner = stores.activeOwnerStore.getState();
      const undoChanges = applyOrReport(stores, changes);
      if (undoChanges && undoMessage !== undefined) {
        haptics.playLightImpact();
        const undoCommit = (): void => {
          // After an account switch, undoing would write one account's records into another.
          if (stores.activeOwnerStore.getState() === owner) applyOrReport(stores, undoChanges);
        };
        showSuccessMessage(undoMessage, changes.length > 0 ? undoCommit : undefined);
      }
      return undoChanges !== undefined;
    },
    [haptics, stores],
  );
}
