import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SPACING } from '@Constants/Theme';
import { useColors } from '@Hooks/useTheme';
import type { IconName } from '@Types/icons';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';

const ILLUSTRATION_SIZE = 112;

interface EmptyStateProps extends PropsWithChildren {
  /** An outline icon, drawn at the center of the illustration. */
  icon: IconName;
  title: string;
  message: string;
}

/** Children are the buttons that fill the screen. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): React.ReactNode {
  const colors = useColors();

  return (
    <Column gap="sm" style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <Svg
          viewBox="0 0 112 112"
          fill="none"
          strokeWidth={2}
          strokeLinecap="round"
          style={StyleSheet.absoluteFill}
        >
          <Circle cx={56} cy={56} r={48} stroke={colors.accentText} strokeDasharray="3 9" />
          <Circle cx={91} cy={89} r={8} stroke={colors.accentText} fill={colors.background} />
          <Path d="M10 8v12M4 14h12M104 14v8M100 18h8" stroke={colors.secondaryText} />
        </Svg>
        <Icon name={icon} size={50} color="secondaryText" />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  illustration: {
    width: ILLUSTRATION_SIZE,
    height: ILLUSTRATION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: SPACING.sm },
});
