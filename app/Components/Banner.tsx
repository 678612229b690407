import { StyleSheet } from 'react-native';

import { type ColorToken, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/Theme';
import { useColors } from '@Hooks/useTheme';
import type { IconName } from '@Types/icons';
import { getTintColor } from '@Utils/colors';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

const TONES = {
  info: { color: 'accentText', icon: 'information-circle-outline' },
  warning: { color: 'warningText', icon: 'warning-outline' },
  error: { color: 'dangerText', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { color: ColorToken; icon: IconName }>;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps): React.ReactNode {
  const colors = useColors();
  const { color } = TONES[tone];

  return (
    <Row style={[styles.banner, { backgroundColor: getTintColor(colors[color]) }]}>
      <Icon name={icon ?? TONES[tone].icon} size={20} color={color} />
      <AppText variant="caption" aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADIUS.card },
  message: { flex: 1, paddingVertical: SPACING.md },
});
