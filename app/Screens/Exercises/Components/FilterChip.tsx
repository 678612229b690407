import { useState } from 'react';

import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { ChoiceSheet } from '@Components/ChoiceSheet';
import { buildChoices } from '@Components/Fields/ChoiceField';

interface FilterChipProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A chip that shows a filter's value and opens its choices in a sheet. */
export function FilterChip<Value extends string>({
  title,
  labels,
  value,
  onChange,
}: FilterChipProps<Value>): React.ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value === undefined ? undefined : labels[value];

  const clearFilter = (): void => {
    setIsOpen(false);
    onChange(undefined);
  };

  return (
    <>
      <Chip
        label={valueLabel ?? title}
        accessibilityLabel={`${title}: ${valueLabel ?? 'Any'}`}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label={title}
          choices={buildChoices(labels)}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        >
          {value !== undefined && (
            <Button variant="secondary" label="Clear filter" onPress={clearFilter} />
          )}
        </ChoiceSheet>
      )}
    </>
  );
}
