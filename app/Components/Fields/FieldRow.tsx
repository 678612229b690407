import { Children, type PropsWithChildren } from 'react';

import { Column, Row } from '../Layout';

/** Lays its children out side by side at equal widths. */
export function FieldRow({ children }: PropsWithChildren): React.ReactNode {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => child && <Column isFlexible>{child}</Column>)}
    </Row>
  );
}
