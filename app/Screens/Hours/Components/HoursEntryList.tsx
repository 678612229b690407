import { groupBy, sumBy } from 'es-toolkit';
import { useState } from 'react';

import { Caption } from '@Components/Caption';
import { buildChoices, ChoiceField } from '@Components/Fields/ChoiceField';
import { Section } from '@Components/Section';
import type { ShiftPay } from '@Domain/Pay/calculateShiftPay';
import { type Shift, SHIFT_STATUS_LABELS } from '@Domain/Schedule/shift';
import { useFormatters } from '@Hooks/useDeviceState';
import { DAYS_PER_WEEK, getCycleRange, type IsoDate } from '@Utils/dates';
import { formatDuration } from '@Utils/text';

import { HoursEntry } from './HoursEntry';

const FILTER_CHOICES = buildChoices({ all: 'All', ...SHIFT_STATUS_LABELS });

interface HoursEntryListProps {
  shiftPays: ShiftPay[];
  weekAnchorDate: IsoDate;
}

export function HoursEntryList({
  shiftPays,
  weekAnchorDate,
}: HoursEntryListProps): React.ReactNode {
  const { formatDate } = useFormatters();
  const [filter, setFilter] = useState<Shift['status'] | 'all'>('all');
  const weeks = Object.entries(
    groupBy(
      shiftPays.filter(({ shift }) => filter === 'all' || shift.status === filter),
      ({ shift }) => getCycleRange(shift.date, weekAnchorDate, DAYS_PER_WEEK).startDate,
    ),
  );

  return (
    <>
      <ChoiceField
        isLabelHidden
        label="Show shifts"
        choices={FILTER_CHOICES}
        value={filter}
        onChange={setFilter}
      />
      {weeks.length === 0 && <Caption>No shifts like that in this pay period.</Caption>}
      {weeks.map(([weekStart, weekPays]) => (
        <Section
          key={weekStart}
          title={`Week of ${formatDate(weekStart, 'dayMonth')}`}
          accessory={
            <Caption>{formatDuration(sumBy(weekPays, ({ paidMinutes }) => paidMinutes))}</Caption>
          }
        >
          {weekPays.map((shiftPay) => (
            <HoursEntry key={shiftPay.shift.id} shiftPay={shiftPay} />
          ))}
        </Section>
      ))}
    </>
  );
}
