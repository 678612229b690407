import { useNavigation } from '@react-navigation/native';

import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Column } from '@Components/Layout';
import { ListRow } from '@Components/ListRow';
import { PeriodSwitcher } from '@Components/PeriodSwitcher';
import type { Employer } from '@Domain/Pay/employers';
import { formatCount } from '@Utils/text';

import { useConfirmPastShifts } from '../hooks/useConfirmPastShifts';
import { usePayPeriod } from '../hooks/usePayPeriod';
import { usePeriodPay } from '../hooks/usePeriodPay';
import { HoursEntryList } from './HoursEntryList';
import { HoursTotals } from './HoursTotals';
import { MissingRateBanner } from './MissingRateBanner';

export function PeriodHours({ employer }: { employer: Employer }): React.ReactNode {
  const navigation = useNavigation();
  const { id: paySettingsId, currency, overtimeAnchorDate } = employer.paySettings;
  const { period, date, switcherProps } = usePayPeriod(employer.paySettings);
  const pay = usePeriodPay(employer, period);
  const { pastCount, confirmPastShifts } = useConfirmPastShifts(employer, period);
  const { shiftPays, hasMissingRate } = pay.projected;

  return (
    <>
      <Column gap="sm">
        <PeriodSwitcher {...switcherProps} />
        {shiftPays.length > 0 && <HoursTotals pay={pay} currency={currency} />}
        {hasMissingRate ? (
          <MissingRateBanner paySettingsId={paySettingsId} />
        ) : (
          <ListRow
            icon="wallet-outline"
            title="Pay summary"
            subtitle="Estimated gross, tax and take-home"
            onPress={() => navigation.navigate('PaySummary', { paySettingsId, date })}
          />
        )}
        {pastCount > 0 && (
          <Button
            variant="secondary"
            icon="checkmark-done"
            label={`Confirm ${formatCount(pastCount, 'past shift')}`}
            onPress={confirmPastShifts}
          />
        )}
      </Column>
      {shiftPays.length > 0 ? (
        <HoursEntryList shiftPays={shiftPays} weekAnchorDate={overtimeAnchorDate} />
      ) : (
        <EmptyState
          icon="time-outline"
          title="No shifts this period"
          message="Shifts from your calendar show up here, ready to confirm."
        >
          <Button
            label="Add a shift"
            onPress={() => navigation.navigate('ShiftEditor', { dates: [date] })}
          />
        </EmptyState>
      )}
    </>
  );
}
