import { Pressable, View } from 'react-native';

import { createThemedStyles } from '@Hooks/useTheme';
import { MINUTES_PER_HOUR } from '@Utils/clockTimes';
import { getTintColor } from '@Utils/colors';
import type { IsoDate } from '@Utils/dates';

import type { CalendarBlock } from '../calendarBlocks';
import type { SelectionActions } from '../hooks/useDateSelection';
import { layOutDaySegments } from '../weekLayout';
import { BlockLabel } from './BlockLabel';

export const HOUR_HEIGHT = 13;
const MINUTE_HEIGHT = HOUR_HEIGHT / MINUTES_PER_HOUR;
const FULL_LABEL_MINUTES = 3 * MINUTES_PER_HOUR;

interface DayColumnProps {
  date: IsoDate;
  blocks: readonly CalendarBlock[];
  isSelected: boolean;
  actions: SelectionActions;
}

/** One day of the time grid. Screen readers and keyboards use the day strip and cards instead. */
export function DayColumn({ date, blocks, isSelected, actions }: DayColumnProps): React.ReactNode {
  const styles = useStyles();

  return (
    <Pressable
      tabIndex={-1}
      onPress={() => actions.pressDate(date)}
      onLongPress={() => actions.startSelection(date)}
      style={[styles.column, isSelected && styles.selected]}
    >
      {layOutDaySegments(blocks, date).map(({ block, start, end, laneIndex, laneCount }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {
              top: start * MINUTE_HEIGHT,
              height: (end - start) * MINUTE_HEIGHT,
              left: `${(laneIndex / laneCount) * 100}%`,
              width: `${100 / laneCount}%`,
            },
          ]}
        >
          <BlockLabel block={block} isCompact={end - start < FULL_LABEL_MINUTES} isStretched />
        </View>
      ))}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, height: 24 * HOUR_HEIGHT },
  selected: { backgroundColor: getTintColor(colors.accent) },
  segment: { position: 'absolute', minHeight: 16, paddingHorizontal: 2 },
}));
