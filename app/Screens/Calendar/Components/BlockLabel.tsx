import { StyleSheet, View } from 'react-native';

import { GridText } from '@Components/GridText';
import { Icon } from '@Components/Icon';
import { RADIUS } from '@Constants/Theme';

import type { CalendarBlock } from '../calendarBlocks';

const MIN_TITLE_LENGTH = 4;

interface BlockLabelProps {
  block: CalendarBlock;
  /** One line with two letters of the title, instead of two lines with its first word. */
  isCompact: boolean;
}

export function BlockLabel({ block, isCompact }: BlockLabelProps): React.ReactNode {
  const spaceIndex = block.title.indexOf(' ', MIN_TITLE_LENGTH);
  const shortTitle = spaceIndex === -1 ? block.title : block.title.slice(0, spaceIndex);

  return (
    <View
      testID="calendar-block"
      style={[styles.block, isCompact && styles.compact, { backgroundColor: block.color }]}
    >
      <Icon name={block.icon} size={isCompact ? 11 : 14} color="onSolid" />
      <GridText color="onSolid" maxFontSizeMultiplier={1.15} style={styles.title}>
        {isCompact ? [...shortTitle].slice(0, 2).join('') : shortTitle}
      </GridText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 34,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
  compact: { flexDirection: 'row', gap: 2, height: 16 },
  title: { maxWidth: '100%', fontSize: 9.5 },
});
