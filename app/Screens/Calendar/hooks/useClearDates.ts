import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresProvider';
import { showErrorMessage } from '@Hooks/flashMessages';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import {
  eventCollection,
  shiftCollection,
} from '@Services/Storage/collections/scheduleCollections';
import { buildDeletes } from '@Stores/recordChanges';
import type { IsoDate } from '@Utils/dates';
import { formatCount } from '@Utils/text';

/** Returns the function that deletes the shifts and events on dates, asking which if both exist. */
export function useClearDates(): (dates: readonly IsoDate[]) => Promise<boolean> {
  const stores = useStores();
  const { dialogs } = useServices();
  const commitChanges = useCommitChanges();

  return async (dates) => {
    const shiftDeletes = buildDeletes(
      shiftCollection,
      dates.flatMap(stores.getReader(shiftCollection).listOnDate),
    );
    const eventDeletes = buildDeletes(
      eventCollection,
      dates.flatMap(stores.getReader(eventCollection).listOnDate),
    );
    let deletes = [...shiftDeletes, ...eventDeletes];

    if (deletes.length === 0) {
      showErrorMessage('There are no shifts, events or time off on these dates.');
      return false;
    }
    if (shiftDeletes.length > 0 && eventDeletes.length > 0) {
      const choice = await dialogs.showDialog({
        title: 'Delete events and time off too?',
        message: 'These dates have more on them than shifts.',
        actions: [
          { value: 'shifts', label: 'Shifts only' },
          { value: 'all', label: 'Delete all', isDestructive: true },
        ],
        cancelLabel: 'Cancel',
      });
      if (choice === undefined) return false;
      if (choice === 'shifts') deletes = shiftDeletes;
    }
    return commitChanges(deletes, `${formatCount(deletes.length, 'entry', 'entries')} deleted`);
  };
}
