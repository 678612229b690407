import { useState } from 'react';

import { Chip } from '@Components/Chip';
import { ChoiceSheet } from '@Components/ChoiceSheet';
import { type ChoiceFieldProps, type ChoiceValue } from '@Components/Fields/ChoiceField';

/** A chip that shows the current choice and opens the others in a sheet. */
export function ChoiceChip<Value extends ChoiceValue>(
  props: ChoiceFieldProps<Value>,
): React.ReactNode {
  const { label, choices, value } = props;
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
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
