import type { PropsWithChildren } from 'react';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Layout';

interface FeatureCardProps extends PropsWithChildren {
  title: string;
  features: readonly string[];
}

export function FeatureCard({ title, features, children }: FeatureCardProps): React.ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {features.map((feature) => (
        <Row key={feature} align="flex-start">
          <Icon name="checkmark" size={20} color="accentText" />
          <AppText>{feature}</AppText>
        </Row>
      ))}
      {children}
    </Card>
  );
}
