import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { ACCENT_COLOR, RADIUS } from '@Constants/Theme';
import { createThemedStyles } from '@Hooks/useTheme';
import { getTintColor } from '@Utils/colors';

interface ProgressBarProps {
  /** From 0 to 1; larger values fill the bar. */
  fraction: number;
  color?: string;
}

/** Decorative: show the figure as text beside it. */
export function ProgressBar({ fraction, color = ACCENT_COLOR }: ProgressBarProps): React.ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${clamp(fraction, 0, 1) * 100}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: getTintColor(colors.secondaryText),
  },
  fill: { height: '100%', borderRadius: RADIUS.round },
}));
