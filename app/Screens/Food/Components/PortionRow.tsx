import { StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { Caption } from '@Components/Caption';
import { Column, Row } from '@Components/Layout';
import { MIN_TOUCH_SIZE } from '@Constants/Theme';
import type { Portion } from '@Domain/Food/portion';
import { useFoodFormatters } from '@Hooks/useFoodFormatters';

export function PortionRow({ portion }: { portion: Portion }): React.ReactNode {
  const { describeAmount, formatKcal } = useFoodFormatters();
  const amountText = describeAmount(portion);

  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <AppText numberOfLines={2}>{portion.name}</AppText>
        {amountText !== undefined && <Caption>{amountText}</Caption>}
      </Column>
      <AppText variant="captionStrong">{formatKcal(portion.nutrients.kcal)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });
