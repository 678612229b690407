import { clamp } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';

import { usePreferences } from '@Hooks/usePreferences';
import { useSwipeGesture } from '@Hooks/useSwipeGesture';
import {
  addDays,
  countDaysInRange,
  DAYS_PER_WEEK,
  getMonthGridRange,
  type IsoDate,
} from '@Utils/dates';

import { groupBlocksByDate } from '../calendarBlocks';
import { useCalendarBlocks } from '../hooks/useCalendarBlocks';
import type { DateSelection } from '../hooks/useDateSelection';
import { DAY_CELL_HEIGHT } from './DayCell';
import { MonthGrid, WEEKDAY_ROW_HEIGHT } from './MonthGrid';

// Shorter than a Pressable's long press, which remains for screen readers.
const LONG_PRESS_MILLISECONDS = 350;

export interface CalendarViewProps {
  selection: DateSelection;
  onStep(step: 1 | -1): void;
}

export function MonthView({ selection, onStep }: CalendarViewProps): React.ReactNode {
  const { focusedDate, highlightedDates, actions } = selection;
  const gridRange = getMonthGridRange(focusedDate, usePreferences().firstWeekday);
  const blocks = useCalendarBlocks(gridRange);
  const blocksByDate = useMemo(() => groupBlocksByDate(blocks), [blocks]);
  const [gridWidth, setGridWidth] = useState(1);

  const getDateAtPoint = ({ x, y }: { x: number; y: number }): IsoDate => {
    const lastWeekIndex = countDaysInRange(gridRange) / DAYS_PER_WEEK - 1;
    const weekIndex = clamp(
      Math.floor((y - WEEKDAY_ROW_HEIGHT) / DAY_CELL_HEIGHT),
      0,
      lastWeekIndex,
    );
    const dayIndex = clamp(Math.floor((x / gridWidth) * DAYS_PER_WEEK), 0, DAYS_PER_WEEK - 1);
    return addDays(gridRange.startDate, weekIndex * DAYS_PER_WEEK + dayIndex);
  };

  const dragGesture = usePanGesture({
    testID: 'select-dates',
    runOnJS: true,
    activateAfterLongPress: LONG_PRESS_MILLISECONDS,
    onActivate: (point) => actions.startSelection(getDateAtPoint(point)),
    onUpdate: (point) => actions.extendSelection(getDateAtPoint(point)),
  });
  const gesture = useCompetingGestures(dragGesture, useSwipeGesture(onStep));

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="month-view"
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
      >
        <MonthGrid
          monthDate={focusedDate}
          blocksByDate={blocksByDate}
          selectedDates={highlightedDates}
          actions={actions}
        />
      </View>
    </GestureDetector>
  );
}
