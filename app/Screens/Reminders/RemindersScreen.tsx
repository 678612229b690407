import { useState } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@Components/Banner';
import { Caption } from '@Components/Caption';
import { type Choice, ChoiceField } from '@Components/Fields/ChoiceField';
import { Screen } from '@Components/Screen';
import { useServices } from '@Contexts/ServicesContext';
import { usePreferences, useUpdatePreferences } from '@Hooks/usePreferences';
import { formatDuration } from '@Utils/text';

const OFF = 0;

function buildLeadChoices(leadMinutes: number[]): Choice<number>[] {
  return [
    { value: OFF, label: 'Off' },
    ...leadMinutes.map((value) => ({ value, label: formatDuration(value) })),
  ];
}

const SETTINGS = [
  {
    key: 'shiftReminderMinutes',
    label: 'Before a shift',
    choices: buildLeadChoices([30, 60, 90, 120, 480, 720]),
  },
  {
    key: 'workoutReminderMinutes',
    label: 'Before a workout',
    choices: buildLeadChoices([15, 45, 180]),
  },
] as const;

export function RemindersScreen(): React.ReactNode {
  const { push } = useServices();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [isDenied, setIsDenied] = useState(false);

  const setLeadMinutes = async (
    key: (typeof SETTINGS)[number]['key'],
    minutes: number,
  ): Promise<void> => {
    const isAllowed = minutes === OFF || (await push.register());
    setIsDenied(!isAllowed);
    if (isAllowed) updatePreferences({ [key]: minutes === OFF ? undefined : minutes });
  };

  return (
    <Screen title="Reminders">
      {isDenied && (
        <Banner
          tone="warning"
          message="Notifications or alarms are turned off for Rotalift. Allow them to get reminders."
          action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
        />
      )}
      {SETTINGS.map(({ key, label, choices }) => (
        <ChoiceField
          key={key}
          label={label}
          choices={choices}
          value={preferences[key] ?? OFF}
          onChange={(minutes) => setLeadMinutes(key, minutes)}
        />
      ))}
      <Caption>
        {
          "Reminders follow your calendar and work offline. Battery saving can delay them, so don't rely on one to wake up."
        }
      </Caption>
    </Screen>
  );
}
