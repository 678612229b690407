import type { PropsWithChildren } from 'react';

import { ChoiceField, type ChoiceFieldProps, type ChoiceValue } from './Fields/ChoiceField';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value extends ChoiceValue>
  extends PropsWithChildren, ChoiceFieldProps<Value> {
  onClose(): void;
}

/** A sheet of chips that closes once one is chosen. */
export function ChoiceSheet<Value extends ChoiceValue>({
  onClose,
  onChange,
  children,
  ...fieldProps
}: ChoiceSheetProps<Value>): React.ReactNode {
  const handleChange = (value: Value): void => {
    onClose();
    onChange(value);
  };

  return (
    <Sheet title={fieldProps.label} onClose={onClose}>
      <ChoiceField {...fieldProps} isLabelHidden onChange={handleChange} />
      {children}
    </Sheet>
  );
}
