import { groupBy } from 'es-toolkit';

import type { Shift } from '../Schedule/shift';
import type { Workplace } from '../Schedule/workplace';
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
