import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Chip } from '../Chip';
import { Row } from '../Layout';
import { FormNumberField } from './FormFields';

interface AmountFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  valueName: FieldPath<Values>;
  /** The field that holds `'fixed'` or `'pct'`. */
  typeName: FieldPath<Values>;
  label: string;
  fixedLabel: string;
  placeholder?: string;
}

/** A number that is either a fixed amount or a percentage. */
export function AmountField<Values extends FieldValues>({
  control,
  valueName,
  typeName,
  label,
  fixedLabel,
  placeholder,
}: AmountFieldProps<Values>): React.ReactNode {
  const { field } = useController({ control, name: typeName });

  return (
    <FormNumberField
      control={control}
      name={valueName}
      label={label}
      placeholder={placeholder}
      trailing={
        <Row gap="xs" role="radiogroup" aria-label={`${label} type`}>
          {Object.entries({ fixed: fixedLabel, pct: '%' }).map(([type, typeLabel]) => (
            <Chip
              key={type}
              role="radio"
              label={typeLabel}
              accessibilityLabel={`${label}: ${typeLabel}`}
              isSelected={field.value === type}
              onPress={() => field.onChange(type)}
            />
          ))}
        </Row>
      }
    />
  );
}
