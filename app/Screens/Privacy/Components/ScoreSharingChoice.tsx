import { SwitchRow } from '@Components/SwitchRow';

import { useConsentSwitch } from '../hooks/useConsentSwitch';

export function ScoreSharingChoice(): React.ReactNode {
  const consentSwitch = useConsentSwitch('scoreSharing');

  return (
    <SwitchRow
      {...consentSwitch}
      icon="trophy-outline"
      title="Score sharing"
      subtitle="Shows your total to the other people in challenges you join."
    />
  );
}
