import { useState } from 'react';

import { ChoiceSheet } from './ChoiceSheet';
import { type Choice, type ChoiceValue } from './Fields/ChoiceField';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps<Value extends ChoiceValue> extends Pick<ListRowProps, 'title' | 'icon'> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A settings row that shows the current choice and opens the others in a sheet. */
export function ChoiceRow<Value extends ChoiceValue>({
  title,
  icon,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): React.ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = choices.find((choice) => choice.value === value)?.label;

  return (
    <>
      <ListRow icon={icon} title={title} value={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          label={title}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
