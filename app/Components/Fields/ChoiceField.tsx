import { xor } from 'es-toolkit';

import { Chip, type ChipProps } from '../Chip';
import { Row } from '../Layout';
import { Field, type FieldProps } from './Field';

export type ChoiceValue = string | number;

export interface Choice<Value extends ChoiceValue> extends Pick<
  ChipProps,
  'label' | 'icon' | 'color'
> {
  value: Value;
}

export interface ChoiceFieldProps<Value extends ChoiceValue, Selection = Value> extends FieldProps {
  choices: readonly Choice<Value>[];
  value: Selection | undefined;
  onChange(value: NoInfer<Selection>): void;
}

/** Converts a table of labels by value into choices, in the table's order. */
export function buildChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Chips of which one is selected. */
export function ChoiceField<Value extends ChoiceValue>({
  choices,
  value: selectedValue,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): React.ReactNode {
  return (
    <Field {...fieldProps}>
      <Row isWrapping role="radiogroup" aria-label={fieldProps.label}>
        {choices.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Chips of which any number are selected. */
export function MultiChoiceField<Value extends ChoiceValue>({
  choices,
  value: selectedValues = [],
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value, Value[]>): React.ReactNode {
  return (
    <Field {...fieldProps}>
      <Row isWrapping role="group" aria-label={fieldProps.label}>
        {choices.map(({ value, ...chipProps }) => (
          <Chip
            key={value}
            {...chipProps}
            role="checkbox"
            isSelected={selectedValues.includes(value)}
            onPress={() => onChange(xor(selectedValues, [value]))}
          />
        ))}
      </Row>
    </Field>
  );
}
