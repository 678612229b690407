import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { buildChoices, ChoiceField } from '@Components/Fields/ChoiceField';
import { Sheet } from '@Components/Sheet';
import { useState } from 'react';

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

  const handleChange = (chosenValue: Value | undefined): void => {
    setIsOpen(false);
    onChange(chosenValue);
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
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ChoiceField
            isLabelHidden
            label={title}
            choices={buildChoices(labels)}
            value={value}
            onChange={handleChange}
          />
          {value !== undefined && (
            <Button
              variant="secondary"
              label="Clear filter"
              onPress={() => handleChange(undefined)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
