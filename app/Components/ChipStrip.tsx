import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@Constants/Theme';

/** One line of chips that scrolls out to the screen's edges. */
export function ChipStrip(props: ComponentProps<typeof ScrollView>): React.ReactNode {
  return (
    <ScrollView
      {...props}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
