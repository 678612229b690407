import { useState } from 'react';

import { ColorDot } from '@Components/ColorDot';
import { IconButton } from '@Components/IconButton';
import { ListRow } from '@Components/ListRow';
import type { ShiftPay } from '@Domain/Pay/calculateShiftPay';
import { hasClockChange } from '@Domain/Pay/paidTime';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import { useFormatters } from '@Hooks/useDeviceState';
import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import { buildSaves } from '@Stores/recordChanges';
import { formatDuration, joinDetails } from '@Utils/text';

import { ConfirmShiftSheet } from './ConfirmShiftSheet';

export function HoursEntry({ shiftPay }: { shiftPay: ShiftPay }): React.ReactNode {
  const { shift, workplace, paidMinutes, overtimeMinutes } = shiftPay;
  const commitChanges = useCommitChanges();
  const { formatDate, formatTimeSpan } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isConfirmed = shift.status === 'confirmed';
  const dateText = formatDate(shift.date, 'short');
  const remarks = joinDetails(
    !overtimeMinutes.isZero() && `${formatDuration(overtimeMinutes.toNumber())} overtime`,
    hasClockChange(shift, workplace.timeZone) && 'Clocks change',
  );

  const toggleStatus = (): void => {
    commitChanges(
      buildSaves(shiftCollection, [{ ...shift, status: isConfirmed ? 'scheduled' : 'confirmed' }]),
    );
  };

  return (
    <>
      <ListRow
        leading={<ColorDot color={workplace.color} />}
        title={joinDetails(dateText, formatDuration(paidMinutes))}
        subtitle={joinDetails(formatTimeSpan(shift), workplace.name)}
        warning={remarks}
        onPress={() => setIsSheetOpen(true)}
        trailing={
          <IconButton
            icon={isConfirmed ? 'checkmark-circle' : 'ellipse-outline'}
            color={isConfirmed ? 'successText' : 'secondaryText'}
            label={isConfirmed ? `Mark ${dateText} as not confirmed` : `Confirm ${dateText}`}
            onPress={toggleStatus}
          />
        }
      />
      {isSheetOpen && (
        <ConfirmShiftSheet
          shift={shift}
          timeZone={workplace.timeZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
