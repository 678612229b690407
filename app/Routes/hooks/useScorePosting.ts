import { CHALLENGES_QUERY_KEY } from '@Constants/QueryKeys';
import type { Client } from '@Generated/client';
import { postScore } from '@Generated/sdk.gen';
import { showErrorMessage } from '@Hooks/flashMessages';
import { useApiClient } from '@Hooks/useAccount';
import { getErrorCode } from '@Services/Api/apiErrors';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type OwnScore, useOwnScores } from './useOwnScores';

/**
 * Posts the totals after each read. Like every query, they are read again on foreground, on
 * reconnecting and on Retry, so a failed post needs no queue.
 */
export function useScorePosting(): void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { data: ownScores, dataUpdatedAt, isFetching } = useOwnScores();

  const { mutateAsync: sendScore } = useMutation({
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
