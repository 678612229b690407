import { AppText } from './AppText';
import { Caption } from './Caption';
import { Column, Row } from './Layout';

interface ValueRowProps {
  label: string;
  value: string;
  detail?: string;
  isTotal?: boolean;
}

/** A label and its figure on one line, read as one item by screen readers. */
export function ValueRow({ label, value, detail, isTotal }: ValueRowProps): React.ReactNode {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} align="flex-start">
      <Column isFlexible>
        <AppText variant={variant}>{label}</AppText>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </Column>
      <AppText variant={variant}>{value}</AppText>
    </Row>
  );
}
