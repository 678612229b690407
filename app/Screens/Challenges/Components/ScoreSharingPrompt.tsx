import { useState } from 'react';

import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Caption } from '@Components/Caption';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import { useAccount } from '@Hooks/useAccount';
import { useApiAction } from '@Hooks/useApiAction';

/** A banner, and the sheet that asks for the score-sharing consent. */
export function ScoreSharingPrompt({
  isInitiallyOpen,
}: {
  isInitiallyOpen: boolean;
}): React.ReactNode {
  const { updateConsent } = useAccount();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const consentChange = useApiAction(() => updateConsent({ scoreSharing: true }));
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <Banner
        icon="eye-off-outline"
        message="Your score is private, so you aren't ranked."
        action={{ label: 'Share', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <Sheet title="Share your score?" onClose={closeSheet}>
          <ListRow
            icon="eye-outline"
            title="People in your challenges see"
            subtitle="Your name, your rank and one total for the challenge's dates: steps, active calories or finished workouts."
          />
          <ListRow
            icon="lock-closed-outline"
            title="They never see"
            subtitle="Your email, shifts, pay, food, workout details or any other health data."
          />
          <Caption>Turn this off in Privacy at any time to withdraw your scores.</Caption>
          <Button
            label="Share my score"
            isLoading={consentChange.isPending}
            onPress={consentChange.mutate}
          />
          <Button variant="text" label="Not now" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
