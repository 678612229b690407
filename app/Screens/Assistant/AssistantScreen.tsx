import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { Screen } from '@Components/Screen';
import { useAccount } from '@Hooks/useAccount';
import { useEntitlement } from '@Hooks/useEntitlement';
import type { ScreenProps } from '@Types/routes';

import { Chat } from './Components/Chat';

export function AssistantScreen({ navigation }: ScreenProps<'Assistant'>): React.ReactNode {
  const { tier } = useEntitlement();
  const { account } = useAccount();
  if (account && tier === 'member') return <Chat key={account.id} account={account} />;

  const trialNote = tier === 'trial' ? " The workout trial doesn't include it." : '';
  return (
    <Screen title="Assistant">
      <EmptyState
        icon="sparkles-outline"
        title="The assistant is for members"
        message={`Turn a roster photo into shifts, log a meal from a picture and change workouts by asking.${trialNote}`}
      >
        <Button label="Upgrade" onPress={() => navigation.navigate('Subscription')} />
      </EmptyState>
    </Screen>
  );
}
