import { useQueryClient } from '@tanstack/react-query';

import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { LoadingState } from '@Components/LoadingState';
import { CHALLENGES_QUERY_KEY } from '@Constants/QueryKeys';

/** Takes the place of a challenge query that has no reply to show. */
export function UnloadedState({ isLoading }: { isLoading: boolean }): React.ReactNode {
  const queryClient = useQueryClient();
  if (isLoading) return <LoadingState />;

  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This couldn't be loaded"
      message="It needs a connection to Rotalift."
    >
      <Button
        variant="secondary"
        label="Try again"
        onPress={() => queryClient.invalidateQueries({ queryKey: [CHALLENGES_QUERY_KEY] })}
      />
    </EmptyState>
  );
}
