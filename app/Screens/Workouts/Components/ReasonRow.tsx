import { Caption } from '@Components/Caption';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Layout';
import type { IconName } from '@Types/icons';

export function ReasonRow({ icon, text }: { icon: IconName; text: string }): React.ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={16} color="accentText" />
      <Caption>{text}</Caption>
    </Row>
  );
}
