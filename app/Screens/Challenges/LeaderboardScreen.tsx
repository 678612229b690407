import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { RetryBanner } from '@Components/RetryBanner';
import { Screen } from '@Components/Screen';
import { useAccount } from '@Hooks/useAccount';
import type { ScreenProps } from '@Types/routes';

import { Leaderboard } from './Components/Leaderboard';
import { SignInPrompt } from './Components/SignInPrompt';
import { UnloadedState } from './Components/UnloadedState';
import { useLiveBoard } from './hooks/useLiveBoard';

export function LeaderboardScreen({
  navigation,
  route,
}: ScreenProps<'Leaderboard'>): React.ReactNode {
  const { challengeId, isNewMember = false } = route.params;
  const { account } = useAccount();
  const { board, isLoading, isNotFound } = useLiveBoard(challengeId);

  if (!account) return <SignInPrompt title="Challenge" />;
  if (board) return <Leaderboard board={board} account={account} isNewMember={isNewMember} />;

  return (
    <Screen title="Challenge">
      <RetryBanner />
      {isNotFound ? (
        <EmptyState
          icon="trophy-outline"
          title="You're no longer in this challenge"
          message="It was deleted, or you were removed from it."
        >
          <Button label="See your challenges" onPress={() => navigation.popTo('Challenges')} />
        </EmptyState>
      ) : (
        <UnloadedState isLoading={isLoading} />
      )}
    </Screen>
  );
}
