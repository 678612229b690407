import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { DateTimeField } from '@Components/Fields/DateTimeField';
import { FieldRow } from '@Components/Fields/FieldRow';
import { Sheet } from '@Components/Sheet';
import type { Shift } from '@Domain/Schedule/shift';
import { applyShiftEdit, OVERLAP_MESSAGE, parseBreakInput } from '@Domain/Schedule/shiftForm';
import { planShiftAdditions } from '@Domain/Schedule/shiftOverlaps';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import { useFormatters } from '@Hooks/useDeviceState';
import { useNearbyShifts } from '@Hooks/useNearbyShifts';
import { PaidTimeBanner } from '@Screens/Shifts/Components/PaidTimeBanner';
import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import { buildSaves } from '@Stores/recordChanges';
import { getBoundingRange } from '@Utils/dates';

interface ConfirmShiftSheetProps {
  shift: Shift;
  timeZone: string;
  onClose(): void;
}

export function ConfirmShiftSheet({
  shift,
  timeZone,
  onClose,
}: ConfirmShiftSheetProps): React.ReactNode {
  const navigation = useNavigation();
  const commitChanges = useCommitChanges();
  const { formatDate } = useFormatters();
  const [draft, setDraft] = useState<Shift>({ ...shift, status: 'confirmed' });
  const otherShifts = useNearbyShifts(getBoundingRange([shift.date])).filter(
    ({ id }) => id !== shift.id,
  );
  const isOverlapping = planShiftAdditions([draft], otherShifts).skippedShifts.length > 0;
  const error = isOverlapping
    ? OVERLAP_MESSAGE
    : parseBreakInput({ ...draft, breakMin: String(draft.breakMin) }).error;

  const confirmShift = (): void => {
    if (
      commitChanges(buildSaves(shiftCollection, [applyShiftEdit(shift, draft)]), 'Shift confirmed')
    )
      onClose();
  };
  const openEditor = (): void => {
    onClose();
    navigation.navigate('ShiftEditor', { shiftId: shift.id });
  };

  return (
    <Sheet title={formatDate(shift.date, 'long')} onClose={onClose}>
      <FieldRow>
        <DateTimeField
          mode="time"
          label="Started"
          value={draft.start}
          onChange={(start) => setDraft({ ...draft, start })}
        />
        <DateTimeField
          mode="time"
          label="Finished"
          value={draft.end}
          onChange={(end) => setDraft({ ...draft, end })}
        />
      </FieldRow>
      {error === undefined ? (
        <PaidTimeBanner shift={draft} timeZone={timeZone} />
      ) : (
        <Banner tone="error" message={error} />
      )}
      <Button label="Confirm hours" isDisabled={error !== undefined} onPress={confirmShift} />
      <Button variant="text" label="Edit break, note or rate" onPress={openEditor} />
    </Sheet>
  );
}
