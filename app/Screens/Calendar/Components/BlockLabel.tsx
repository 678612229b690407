import { StyleSheet, View } from 'react-native';

import { GridText } from '@Components/GridText';
import { Icon } from '@Components/Icon';
import { RADIUS } from '@Constants/Theme';
import { getTintColor } from '@Utils/colors';

import type { CalendarBlock } from '../calendarBlocks';

const MIN_TITLE_LENGTH = 4;

interface BlockLabelProps {
  block: CalendarBlock;
  /** One line instead of two: the icon and, for a shift, two letters of its workplace. */
  isCompact: boolean;
  /** Fills the height of its parent. */
  isStretched?: boolean;
}

function getShortTitle({ title, isShift }: CalendarBlock, isCompact: boolean): string {
  if (isCompact) return isShift ? [...title].slice(0, 2).join('') : '';
  const spaceIndex = title.indexOf(' ', MIN_TITLE_LENGTH);
  return spaceIndex === -1 ? title : title.slice(0, spaceIndex);
}

/** Only shifts are solid, so that workdays stand out from free days at a glance. */
export function BlockLabel({ block, isCompact, isStretched }: BlockLabelProps): React.ReactNode {
  const { color, icon, isShift } = block;
  const contentColor = isShift ? 'onSolid' : 'text';
  const fill = { borderColor: color, backgroundColor: isShift ? color : getTintColor(color) };

  return (
    <View
      testID="calendar-block"
      style={[styles.block, isCompact && styles.compact, isStretched && styles.stretched, fill]}
    >
      <Icon name={icon} size={isCompact ? 11 : 14} color={contentColor} />
      <GridText color={contentColor} maxFontSizeMultiplier={1.15} style={styles.title}>
        {getShortTitle(block, isCompact)}
      </GridText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 34,
    borderWidth: 1,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
  compact: { flexDirection: 'row', gap: 2, height: 16 },
  stretched: { height: '100%' },
  title: { maxWidth: '100%', fontSize: 9.5 },
});
