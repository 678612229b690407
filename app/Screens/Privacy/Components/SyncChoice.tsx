import { SwitchRow } from '@Components/SwitchRow';

import { useConsentSwitch } from '../hooks/useConsentSwitch';

export function SyncChoice(): React.ReactNode {
  const consentSwitch = useConsentSwitch('sync');

  return (
    <SwitchRow
      {...consentSwitch}
      icon="sync-outline"
      title="Account sync"
      subtitle="Keeps your workouts, food, events and workout profile on your account. Shifts and pay are never synced."
    />
  );
}
