import { StyleSheet, View } from 'react-native';

import { ACCENT_COLOR, RADIUS, SPACING } from '@Constants/Theme';

import { GridText } from './GridText';
import { Row } from './Layout';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2;

export interface Bar {
  key: string;
  label: string;
  value: number;
  valueText: string;
  isHighlighted: boolean;
}

interface BarChartProps {
  bars: readonly Bar[];
  color?: string;
}

export function BarChart({ bars, color = ACCENT_COLOR }: BarChartProps): React.ReactNode {
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));

  return (
    <Row gap="xs" align="flex-end">
      {bars.map(({ key, label, value, valueText, isHighlighted }) => {
        const height = Math.max((value / maxValue) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
        const textColor = isHighlighted ? 'text' : 'secondaryText';
        return (
          <View
            key={key}
            accessible
            role="img"
            aria-label={`${label}: ${valueText}`}
            style={styles.column}
          >
            <GridText color={textColor}>{valueText}</GridText>
            <View
              style={[
                styles.bar,
                { height, backgroundColor: color },
                !isHighlighted && styles.dimmed,
              ]}
            />
            <GridText color={textColor}>{label}</GridText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '70%', maxWidth: 40, borderRadius: RADIUS.small },
  dimmed: { opacity: 0.5 },
});
