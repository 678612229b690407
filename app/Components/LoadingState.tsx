import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '@Constants/Theme';
import { useColors } from '@Hooks/useTheme';

export function LoadingState(): React.ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.accentText}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.xl } });
