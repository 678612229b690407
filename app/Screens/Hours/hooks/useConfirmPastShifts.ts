import { useServices } from '@Contexts/ServicesContext';
import { type Employer, filterEmployerShifts } from '@Domain/Pay/employers';
import type { Shift } from '@Domain/Schedule/shift';
import { hasShiftEnded } from '@Domain/Schedule/shiftQueries';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import { useNow } from '@Hooks/useDeviceState';
import { useRecords } from '@Hooks/useRecords';
import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import { buildSaves } from '@Stores/recordChanges';
import { addDays, addMonths, type DateRange } from '@Utils/dates';
import { formatCount } from '@Utils/text';

const LOOKBACK_MONTHS = 12;

interface PastShiftConfirmation {
  pastCount: number;
  confirmPastShifts(): Promise<void>;
}

/** Confirms the period's ended shifts, and offers to include those of the year before it. */
export function useConfirmPastShifts(employer: Employer, period: DateRange): PastShiftConfirmation {
  const { dialogs } = useServices();
  const commitChanges = useCommitChanges();
  const shiftReader = useRecords(shiftCollection);
  const now = useNow();

  const listUnconfirmed = (dateRange: DateRange): Shift[] =>
    filterEmployerShifts(shiftReader.listInRange(dateRange), employer).filter(
      (shift) => shift.status === 'scheduled' && hasShiftEnded(shift, now),
    );
  const periodShifts = listUnconfirmed(period);

  const confirmPastShifts = async (): Promise<void> => {
    const shifts = [...periodShifts];
    const earlierShifts = listUnconfirmed({
      startDate: addMonths(period.startDate, -LOOKBACK_MONTHS),
      endDate: addDays(period.startDate, -1),
    });
    if (earlierShifts.length > 0) {
      const choice = await dialogs.showDialog({
        title: 'Confirm earlier shifts too?',
        message: `You have ${formatCount(earlierShifts.length, 'unconfirmed shift')} before this pay period.`,
        actions: [
          { value: 'period', label: 'This period only' },
          { value: 'all', label: 'Confirm all' },
        ],
        cancelLabel: 'Cancel',
      });
      if (choice === undefined) return;
      if (choice === 'all') shifts.push(...earlierShifts);
    }
    commitChanges(
      buildSaves(
        shiftCollection,
        shifts.map((shift) => ({ ...shift, status: 'confirmed' })),
      ),
      `${formatCount(shifts.length, 'shift')} confirmed`,
    );
  };

  return { pastCount: periodShifts.length, confirmPastShifts };
}
