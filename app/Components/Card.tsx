import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Hooks/useTheme';
import { getTintColor } from '@Utils/colors';

interface CardProps extends ViewProps {
  /** The item's `#RRGGBB` color. Without it, the card uses the surface color. */
  tint?: string;
}

export function Card({ tint, style, ...viewProps }: CardProps): React.ReactNode {
  const styles = useStyles();
  const tintStyle = tint !== undefined && { backgroundColor: getTintColor(tint) };
  return <View {...viewProps} style={[styles.card, tintStyle, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
