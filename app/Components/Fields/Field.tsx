import type { PropsWithChildren } from 'react';

import { Caption } from '../Caption';
import { Column } from '../Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden,
  children,
}: PropsWithChildren<FieldProps>): React.ReactNode {
  return (
    <Column gap="xs">
      {!isLabelHidden && <Caption variant="captionStrong">{label}</Caption>}
      {children}
      {error !== undefined && (
        <Caption role="alert" aria-live="polite" color="dangerText">
          {error}
        </Caption>
      )}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}
