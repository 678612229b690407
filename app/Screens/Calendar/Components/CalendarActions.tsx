import { useNavigation } from '@react-navigation/native';

import { Chip } from '@Components/Chip';
import { IconButton } from '@Components/IconButton';
import { usePreferences, useUpdatePreferences } from '@Hooks/usePreferences';
import type { IsoDate } from '@Utils/dates';

export function CalendarActions({ date }: { date: IsoDate }): React.ReactNode {
  const { navigate } = useNavigation();
  const isMonthView = usePreferences().calendarView === 'month';
  const updatePreferences = useUpdatePreferences();

  return (
    <>
      <Chip
        label={isMonthView ? 'Week view' : 'Month view'}
        onPress={() => updatePreferences({ calendarView: isMonthView ? 'week' : 'month' })}
      />
      <IconButton icon="repeat" label="Shift patterns" onPress={() => navigate('Patterns')} />
      <IconButton
        icon="share-outline"
        label="Share calendar"
        onPress={() => navigate('CalendarExport', { date })}
      />
    </>
  );
}
