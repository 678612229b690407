import { Card } from '@Components/Card';
import type { Portion } from '@Domain/Food/portion';

import { PortionRow } from './PortionRow';

export function PortionList({ portions }: { portions: readonly Portion[] }): React.ReactNode {
  return (
    <Card>
      {portions.map((portion, index) => (
        <PortionRow key={index} portion={portion} />
      ))}
    </Card>
  );
}
