import { useNavigation } from '@react-navigation/native';

import { Caption } from '@Components/Caption';
import { IconButton } from '@Components/IconButton';
import { ItemCard } from '@Components/ItemCard';
import { getPaidMinutes, hasClockChange } from '@Domain/Pay/paidTime';
import { type Shift, SHIFT_KINDS, SHIFT_STATUS_LABELS } from '@Domain/Schedule/shift';
import { getWorkplace } from '@Domain/Schedule/workplace';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import { useFormatters } from '@Hooks/useDeviceState';
import { useWorkplaces } from '@Hooks/useWorkplaces';
import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import { buildDeletes } from '@Stores/recordChanges';
import { formatDuration, joinDetails } from '@Utils/text';

interface ShiftCardProps {
  shift: Shift;
  shortRestMinutes?: number;
}

export function ShiftCard({ shift, shortRestMinutes }: ShiftCardProps): React.ReactNode {
  const navigation = useNavigation();
  const commitChanges = useCommitChanges();
  const { formatTimeSpan } = useFormatters();
  const { name, color, timeZone } = getWorkplace(useWorkplaces(), shift.workplaceId);
  const openEditor = (): void => navigation.navigate('ShiftEditor', { shiftId: shift.id });

  return (
    <ItemCard
      color={color}
      icon={SHIFT_KINDS[shift.kind].icon}
      title={name}
      subtitle={joinDetails(
        SHIFT_KINDS[shift.kind].label,
        formatDuration(getPaidMinutes(shift, timeZone)),
        SHIFT_STATUS_LABELS[shift.status],
        hasClockChange(shift, timeZone) && 'Clocks change',
      )}
      footerText={formatTimeSpan(shift)}
      onPress={openEditor}
      actions={
        <>
          <IconButton icon="create-outline" label="Edit shift" onPress={openEditor} />
          <IconButton
            icon="trash-outline"
            label="Delete shift"
            onPress={() => commitChanges(buildDeletes(shiftCollection, [shift]), 'Shift deleted')}
          />
        </>
      }
    >
      {shift.note !== undefined && <Caption numberOfLines={3}>{shift.note}</Caption>}
      {shortRestMinutes !== undefined && (
        <Caption color="warningText">
          Only {formatDuration(shortRestMinutes)} of rest before this shift
        </Caption>
      )}
    </ItemCard>
  );
}
