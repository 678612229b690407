import { useMemo } from 'react';

import { type Employer, listEmployers } from '@Domain/Pay/employers';
import { createDefaultPaySettings } from '@Domain/Pay/paySettings';
import { paySettingsCollection } from '@Services/Storage/collections/scheduleCollections';

import { useLocale, useToday } from './useDeviceState';
import { useRecords } from './useRecords';
import { useWorkplaces } from './useWorkplaces';

export function useEmployers(): Employer[] {
  const workplaces = useWorkplaces();
  const reader = useRecords(paySettingsCollection);
  const { currencyCode } = useLocale();
  const today = useToday();

  return useMemo(
    () =>
      listEmployers(
        workplaces,
        (id) => reader.getById(id) ?? createDefaultPaySettings(id, currencyCode, today),
      ),
    [currencyCode, reader, today, workplaces],
  );
}
