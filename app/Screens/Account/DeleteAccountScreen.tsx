import { useState } from 'react';

import { AppText } from '@Components/AppText';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { buildChoices, ChoiceField } from '@Components/Fields/ChoiceField';
import { RetryBanner } from '@Components/RetryBanner';
import { Screen } from '@Components/Screen';
import { Section } from '@Components/Section';
import { useAccount } from '@Hooks/useAccount';
import type { LocalDataChoice } from '@Stores/AccountSession';

import { useAccountDeletion } from './hooks/useAccountDeletion';

const CHOICES = buildChoices<LocalDataChoice>({ keep: 'Keep it', erase: 'Erase it' });
const CHOICE_DESCRIPTIONS: Record<LocalDataChoice, string> = {
  keep: 'Your shifts, pay, workouts, food and events stay on this phone, and you continue as a guest.',
  erase:
    "Your shifts, pay, workouts, food and events are erased from this phone. Shifts and pay are stored nowhere else, so they can't be restored.",
};
const FINISH_LABELS: Record<LocalDataChoice, string> = {
  keep: 'Continue as guest',
  erase: 'Erase my data',
};

/** Also offers the keep-or-erase choice for an account that another phone deleted. */
export function DeleteAccountScreen(): React.ReactNode {
  const isDeleted = useAccount().status === 'deleted';
  const [choice, setChoice] = useState<LocalDataChoice>('keep');
  const { confirmDeletion, isDeleting } = useAccountDeletion(isDeleted);

  return (
    <Screen
      title={isDeleted ? 'Account deleted' : 'Delete account'}
      footer={
        <Button
          label={isDeleted ? FINISH_LABELS[choice] : 'Delete my account'}
          variant={isDeleted && choice === 'keep' ? 'primary' : 'danger'}
          isLoading={isDeleting}
          onPress={() => confirmDeletion(choice)}
        />
      }
    >
      {!isDeleted && <RetryBanner />}
      <AppText>
        {isDeleted
          ? 'This account has been deleted. Nothing on this phone has changed yet.'
          : "Deleting your account signs you out on every phone and removes you from your challenges. Everything stored with it is erased within 30 days. This can't be undone."}
      </AppText>
      <Banner
        tone="warning"
        message="Deleting your account doesn't cancel a subscription. Cancel it separately, where you bought it."
      />
      <Section title="Data on this phone">
        <ChoiceField
          isLabelHidden
          label="Data on this phone"
          choices={CHOICES}
          value={choice}
          onChange={setChoice}
        />
        <Card>
          <AppText aria-live="polite">{CHOICE_DESCRIPTIONS[choice]}</AppText>
        </Card>
      </Section>
    </Screen>
  );
}
