import { Chip } from '@Components/Chip';
import {
  ChoiceField,
  type ChoiceFieldProps,
  type ChoiceValue,
} from '@Components/Fields/ChoiceField';
import { Sheet } from '@Components/Sheet';
import { useState } from 'react';

/** A chip that shows the current choice and opens the others in a sheet. */
export function ChoiceChip<Value extends ChoiceValue>(
  props: ChoiceFieldProps<Value>,
): React.ReactNode {
  const { label, choices, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = choices.find((choice) => choice.value === value)?.label ?? label;

  return (
    <>
      <Chip
        icon="chevron-down"
        label={valueLabel}
        accessibilityLabel={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChoiceField
            {...props}
            isLabelHidden
            onChange={(chosenValue) => {
              setIsOpen(false);
              onChange(chosenValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
