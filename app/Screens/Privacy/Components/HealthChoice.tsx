import { SwitchRow } from '@Components/SwitchRow';

import { useConsentSwitch } from '../hooks/useConsentSwitch';

export function HealthChoice(): React.ReactNode {
  const consentSwitch = useConsentSwitch('health');

  return (
    <SwitchRow
      {...consentSwitch}
      icon="heart-outline"
      title="Health data"
      subtitle="Reads steps and active calories from your phone's health app, for challenges."
    />
  );
}
