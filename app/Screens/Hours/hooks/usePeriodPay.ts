import { useMemo } from 'react';

import { calculatePeriodPay, type Employer, type PeriodPay } from '@Domain/Pay/employers';
import { useRecords } from '@Hooks/useRecords';
import { shiftCollection } from '@Services/Storage/collections/scheduleCollections';
import type { DateRange } from '@Utils/dates';

export function usePeriodPay(employer: Employer, { startDate, endDate }: DateRange): PeriodPay {
  const shifts = useRecords(shiftCollection);

  return useMemo(
    () => calculatePeriodPay(employer, { startDate, endDate }, shifts.listInRange),
    [employer, endDate, shifts, startDate],
  );
}
