import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';

import { DayNumber } from '@Components/DayNumber';
import { GridText } from '@Components/GridText';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/Theme';
import { useFormatters } from '@Hooks/useDeviceState';
import { createThemedStyles } from '@Hooks/useTheme';
import { getTintColor } from '@Utils/colors';
import type { IsoDate } from '@Utils/dates';

import type { CalendarBlock } from '../calendarBlocks';
import type { SelectionActions } from '../hooks/useDateSelection';
import { BlockLabel } from './BlockLabel';

export const DAY_CELL_HEIGHT = 69;
const MAX_VISIBLE_BLOCKS = 2;

interface DayCellProps {
  date: IsoDate;
  blocks?: CalendarBlock[];
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  /** Absent in a read-only preview. */
  actions?: SelectionActions;
}

// Any write rebuilds all blocks, so props are compared by value.
export const DayCell = memo(function DayCell({
  date,
  blocks = [],
  isInMonth,
  isToday,
  isSelected,
  actions,
}: DayCellProps): React.ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const hiddenCount = blocks.length - MAX_VISIBLE_BLOCKS;

  return (
    <Touchable
      role={actions ? 'button' : 'img'}
      aria-label={[formatDate(date, 'long'), ...blocks.map((block) => block.description)].join(
        '. ',
      )}
      accessibilityState={{ selected: isSelected }}
      onPress={() => actions?.pressDate(date)}
      onLongPress={() => actions?.startSelection(date)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <DayNumber
        date={date}
        size="small"
        isSelected={isSelected}
        isToday={isToday}
        color={isInMonth ? 'text' : 'secondaryText'}
      />
      {blocks.slice(0, MAX_VISIBLE_BLOCKS).map((block, index) => (
        <BlockLabel key={index} block={block} isCompact={blocks.length > 1} />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.hiddenCount}>
          <GridText>+{hiddenCount}</GridText>
        </View>
      )}
    </Touchable>
  );
}, isEqual);

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    height: DAY_CELL_HEIGHT,
    gap: 2,
    padding: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: getTintColor(colors.accent) },
  hiddenCount: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: 2,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
  },
}));
