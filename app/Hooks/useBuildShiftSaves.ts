import { useServices } from '@Contexts/ServicesContext';
import type { ShiftAdditions } from '@Domain/Schedule/shiftOverlaps';
import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import { buildSaves, type RecordChange } from '@Stores/recordChanges';

/** Returns the function that gives each added shift an id and builds its save. */
export function useBuildShiftSaves(): (additions: ShiftAdditions) => RecordChange[] {
  const { generateId } = useServices();
  return ({ addedShifts }) =>
    buildSaves(
      shiftCollection,
      addedShifts.map((draft) => ({ ...draft, id: generateId() })),
    );
}
