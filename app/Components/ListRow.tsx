import { View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Hooks/useTheme';
import type { IconName } from '@Types/icons';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A highlighted line below the subtitle. */
  warning?: string;
  icon?: IconName;
  /** Replaces the icon: a color dot or a thumbnail. */
  leading?: React.ReactNode;
  value?: string;
  /** A control of its own, outside the pressable area. Replaces the chevron. */
  trailing?: React.ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  warning,
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps): React.ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'dangerText' : 'accentText'} />}
      <Column isFlexible>
        <AppText variant="bodyStrong" color={isDestructive ? 'dangerText' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
        {Boolean(warning) && <Caption color="warningText">{warning}</Caption>}
      </Column>
      {value !== undefined && (
        <AppText color="secondaryText" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    padding: SPACING.md,
  },
  value: { maxWidth: '45%' },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
}));
