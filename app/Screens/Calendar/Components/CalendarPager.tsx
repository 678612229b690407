import { useState } from 'react';

import { Column } from '@Components/Layout';
import { PeriodSwitcher } from '@Components/PeriodSwitcher';
import { useFormatters, useToday } from '@Hooks/useDeviceState';
import { usePreferences } from '@Hooks/usePreferences';
import { addDays, addMonths, DAYS_PER_WEEK } from '@Utils/dates';

import type { DateSelection } from '../hooks/useDateSelection';
import { MonthJumpSheet } from './MonthJumpSheet';
import { MonthView } from './MonthView';
import { WeekView } from './WeekView';

/** The month or week view, with the controls that move it through time. */
export function CalendarPager({ selection }: { selection: DateSelection }): React.ReactNode {
  const { focusedDate, actions } = selection;
  const today = useToday();
  const { formatDate } = useFormatters();
  const { calendarView } = usePreferences();
  const [isJumpOpen, setIsJumpOpen] = useState(false);
  const isMonthView = calendarView === 'month';
  const CalendarView = isMonthView ? MonthView : WeekView;

  const handleStep = (step: 1 | -1): void =>
    actions.focusDate(
      isMonthView ? addMonths(focusedDate, step) : addDays(focusedDate, step * DAYS_PER_WEEK),
    );

  return (
    <Column>
      <PeriodSwitcher
        title={formatDate(focusedDate, 'monthYear')}
        unitName={calendarView}
        onStep={handleStep}
        onTitlePress={() => setIsJumpOpen(true)}
        onTodayPress={focusedDate === today ? undefined : () => actions.focusDate()}
      />
      <CalendarView selection={selection} onStep={handleStep} />
      {isJumpOpen && (
        <MonthJumpSheet
          date={focusedDate}
          onSelect={actions.focusDate}
          onClose={() => setIsJumpOpen(false)}
        />
      )}
    </Column>
  );
}
