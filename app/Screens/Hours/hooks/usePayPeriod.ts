import { type ComponentProps, useState } from 'react';

import type { PeriodSwitcher } from '@Components/PeriodSwitcher';
import { getAdjacentPayPeriod, getPayPeriod } from '@Domain/Pay/payPeriods';
import type { PaySettings } from '@Domain/Pay/paySettings';
import { useFormatters, useToday } from '@Hooks/useDeviceState';
import { type DateRange, isDateInRange, type IsoDate } from '@Utils/dates';

interface PayPeriodState {
  period: DateRange;
  /** A date within `period`. */
  date: IsoDate;
  switcherProps: ComponentProps<typeof PeriodSwitcher>;
}

/** The pay period on screen. Without `initialDate`, it follows today until the user steps away. */
export function usePayPeriod(paySettings: PaySettings, initialDate?: IsoDate): PayPeriodState {
  const today = useToday();
  const { formatDateRange } = useFormatters();
  const [date = today, setDate] = useState(initialDate);
  const period = getPayPeriod(date, paySettings);

  return {
    period,
    date,
    switcherProps: {
      title: formatDateRange(period, today),
      unitName: 'pay period',
      onStep: (step) => setDate(getAdjacentPayPeriod(period, step, paySettings).startDate),
      onTodayPress: isDateInRange(today, period) ? undefined : () => setDate(undefined),
    },
  };
}
