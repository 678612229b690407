import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { CHALLENGES_QUERY_KEY } from '@Constants/QueryKeys';
import { useAccountSession } from '@Contexts/AccountProvider';
import type { Client } from '@Generated/client';
import { updateAccount } from '@Generated/sdk.gen';
import type { Board } from '@Generated/types.gen';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import { useEditorScreen } from '@Hooks/useEditorScreen';
import { describeApiError } from '@Services/Api/apiErrors';
import { cachedBoardCollection } from '@Services/Storage/collections/challengeCollections';
import { buildSaves } from '@Stores/recordChanges';

import { CHALLENGE_ERROR_MESSAGES } from '../challengeErrors';

interface EntryRequest {
  displayName: string;
  sendRequest(client: Client): Promise<{ data: Board }>;
}

/** Saves a missing display name, creates or joins a challenge, and replaces the form with its board. */
export function useEnterChallenge(
  isDirty: boolean,
  showError: (message: string) => void,
): UseMutationResult<string, Error, EntryRequest> {
  const navigation = useNavigation();
  const session = useAccountSession();
  const queryClient = useQueryClient();
  const commitChanges = useCommitChanges();

  const entry = useMutation({
    async mutationFn({ displayName, sendRequest }: EntryRequest) {
      const { account, client } = session.store.getState();
      if (displayName !== account?.displayName) {
        await session.changeAccount(() => updateAccount({ client, body: { displayName } }));
      }
      const { data: board } = await sendRequest(client);
      commitChanges(buildSaves(cachedBoardCollection, [{ id: board.challenge.id, reply: board }]));
      // Resetting also drops the error of a board that the user had left.
      void queryClient.resetQueries({ queryKey: [CHALLENGES_QUERY_KEY] });
      return board.challenge.id;
    },
    onError: (error) => showError(describeApiError(error, CHALLENGE_ERROR_MESSAGES)),
  });

  const { closeScreen } = useEditorScreen(isDirty, () =>
    navigation.dispatch(
      StackActions.replace('Leaderboard', { challengeId: entry.data, isNewMember: true }),
    ),
  );
  const openBoard = useEffectEvent(closeScreen);
  useEffect(() => {
    if (entry.isSuccess) openBoard();
  }, [entry.isSuccess]);

  return entry;
}
