import type { DateRange } from '@Utils/dates';

import { DateTimeField } from './DateTimeField';
import { Field } from './Field';
import { FieldRow } from './FieldRow';

interface DateRangeFieldProps {
  value: DateRange;
  onChange(value: DateRange): void;
  error?: string;
  hint?: string;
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
          onChange={(startDate) =>
            onChange({ startDate, endDate: startDate > value.endDate ? startDate : value.endDate })
          }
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
