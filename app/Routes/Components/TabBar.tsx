import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { GridText } from '@Components/GridText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/Theme';
import { createThemedStyles } from '@Hooks/useTheme';
import type { TabParams } from '@Types/routes';

const TAB_ICONS = {
  Calendar: 'calendar',
  Workouts: 'barbell',
  Food: 'restaurant',
  Hours: 'time',
  More: 'grid',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): React.ReactNode {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        const icon = TAB_ICONS[name as keyof TabParams];
        const color = isActive ? 'text' : 'secondaryText';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]} />
            <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
            <GridText color={color}>{name}</GridText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
  indicator: {
    width: 32,
    height: 3,
    marginBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.small,
    borderBottomRightRadius: RADIUS.small,
  },
  activeIndicator: { backgroundColor: colors.accentText },
}));
