import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { CHALLENGES_QUERY_KEY } from '@Constants/QueryKeys';
import type { Client } from '@Generated/client';
import { postScore } from '@Generated/sdk.gen';
import { showErrorMessage } from '@Hooks/flashMessages';
import { useApiClient } from '@Hooks/useAccount';
import { getErrorCode, isConnectionFailure } from '@Services/Api/apiErrors';

import { type OwnScore, useOwnScores } from './useOwnScores';

const RETRY_INTERVAL_MILLISECONDS = 15_000;

/**
 * Posts the totals after each read. They are read again on foreground, on reconnecting, on Retry
 * and at intervals during an outage, so a failed post needs no queue.
 */
export function useScorePosting(): void {
  const client = useApiClient();
  const queryClient = useQueryClient();

  const { mutateAsync: sendScore, error: postError } = useMutation({
    // Mutations of one scope run in order, so an older total never overtakes a newer one.
    scope: { id: 'scorePosting' },
    mutationFn: ({ client, challenge, score }: OwnScore & { client: Client }) =>
      postScore({ client, path: { challenge_id: challenge.id }, body: score }),
    onError(error, { challenge }) {
      if (getErrorCode(error) === 'impossible_score') {
        showErrorMessage(`Your total for ${challenge.name} is too high to be counted.`);
      }
    },
  });
  const retryInterval = isConnectionFailure(postError) && RETRY_INTERVAL_MILLISECONDS;
  const { data: ownScores, dataUpdatedAt, isFetching } = useOwnScores(retryInterval);

  useEffect(() => {
    if (!ownScores || isFetching) return;
    const posts = ownScores.map((ownScore) => sendScore({ ...ownScore, client }));
    void Promise.allSettled(posts).then((results) => {
      // After a failure, a successful reload would hide the retry banner.
      if (results.every(({ status }) => status === 'fulfilled')) {
        void queryClient.invalidateQueries({ queryKey: [CHALLENGES_QUERY_KEY] });
      }
    });
  }, [client, dataUpdatedAt, isFetching, ownScores, queryClient, sendScore]);
}
