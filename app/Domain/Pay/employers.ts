import { groupBy } from 'es-toolkit';

import type { DateRange } from '@Utils/dates';

import type { Shift } from '../Schedule/shift';
import type { Workplace } from '../Schedule/workplace';
import { calculatePaySummary, type PaySummary, type PaySummaryInput } from './calculatePaySummary';
import { getCalculationRange } from './payPeriods';
import type { PaySettings } from './paySettings';

/** The workplaces that share one PaySettings, and with it overtime, periods and deductions. */
export interface Employer {
  name: string;
  paySettings: PaySettings;
  workplaces: Workplace[];
}

export function listEmployers(
  workplaces: readonly Workplace[],
  getPaySettings: (paySettingsId: string) => PaySettings,
): Employer[] {
  const activeFirst = [...workplaces].sort(
    (first, second) => Number(first.archived) - Number(second.archived),
  );
  return Object.entries(groupBy(activeFirst, ({ paySettingsId }) => paySettingsId)).map(
    ([paySettingsId, group]) => ({
      name: group.map(({ name }) => name).join(', '),
      paySettings: getPaySettings(paySettingsId),
      workplaces: group,
    }),
  );
}

export function filterEmployerShifts(shifts: readonly Shift[], employer: Employer): Shift[] {
  const workplaceIds = new Set(employer.workplaces.map(({ id }) => id));
  return shifts.filter(({ workplaceId }) => workplaceIds.has(workplaceId));
}

/** `confirmed` counts confirmed shifts only, and `projected` all shifts. */
export type PayBasis = 'confirmed' | 'projected';
export type PeriodPay = Record<PayBasis, PaySummary>;

type ListShifts = (dateRange: DateRange) => Shift[];

export function buildPayInput(
  employer: Employer,
  period: DateRange,
  basis: PayBasis,
  listShifts: ListShifts,
): PaySummaryInput {
  const { paySettings, workplaces } = employer;
  const shifts = filterEmployerShifts(
    listShifts(getCalculationRange(period, paySettings)),
    employer,
  ).filter(({ status }) => basis === 'projected' || status === 'confirmed');
  return { shifts, workplaces, paySettings, period };
}

export function calculatePeriodPay(
  employer: Employer,
  period: DateRange,
  listShifts: ListShifts,
): PeriodPay {
  return {
    confirmed: calculatePaySummary(buildPayInput(employer, period, 'confirmed', listShifts)),
    projected: calculatePaySummary(buildPayInput(employer, period, 'projected', listShifts)),
  };
}
