import { addDays, countDaysBetween, type DateRange, type IsoDate } from '@Utils/dates';

import { DateTimeField } from './DateTimeField';
import { Field } from './Field';
import { FieldRow } from './FieldRow';

interface DateRangeFieldProps {
  value: DateRange;
  onChange(value: DateRange): void;
  error?: string;
  hint?: string;
}

/** A `startDate` after the end moves the whole range. */
function setStartDate(range: DateRange, startDate: IsoDate): DateRange {
  if (startDate <= range.endDate) return { startDate, endDate: range.endDate };
  const dayCount = Math.max(countDaysBetween(range.startDate, range.endDate), 0);
  return { startDate, endDate: addDays(startDate, dayCount) };
}

export function DateRangeField({
  value,
  onChange,
  error,
  hint,
}: DateRangeFieldProps): React.ReactNode {
  return (
    <Field label="Dates" isLabelHidden error={error} hint={hint}>
      <FieldRow>
        <DateTimeField
          mode="date"
          label="First day"
          value={value.startDate}
          onChange={(startDate) => onChange(setStartDate(value, startDate))}
        />
        <DateTimeField
          mode="date"
          label="Last day"
          value={value.endDate}
          onChange={(endDate) => onChange({ startDate: value.startDate, endDate })}
        />
      </FieldRow>
    </Field>
  );
}
