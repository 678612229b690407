import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@Constants/Theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  justify?: 'space-between' | 'center' | 'flex-end';
  isWrapping?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps): React.ReactNode {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping,
  style,
  ...columnProps
}: RowProps): React.ReactNode {
  const alignment = { alignItems: align, justifyContent: justify };
  return (
    <Column
      {...columnProps}
      gap={gap}
      style={[styles.row, alignment, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
