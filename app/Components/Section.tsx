import type { PropsWithChildren } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown at the right of the heading: a text button or a total. */
  accessory?: React.ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): React.ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}
