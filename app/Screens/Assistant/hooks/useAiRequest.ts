import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { useAccountSession } from '@Contexts/AccountProvider';
import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresProvider';
import type { OutgoingMessage } from '@Domain/Assistant/chat';
import { buildRequestContext } from '@Domain/Assistant/requestContext';
import type { AssistantRequest } from '@Generated/types.gen';
import { useLocale, useToday } from '@Hooks/useDeviceState';
import { useExercises } from '@Hooks/useExercises';
import { usePreferences } from '@Hooks/usePreferences';
import { useSessions } from '@Hooks/useSessions';
import { useWorkoutProfile } from '@Hooks/useWorkoutProfile';
import { getErrorCode } from '@Services/Api/apiErrors';
import { postAssistantRequest } from '@Services/Api/postAssistantRequest';
import { chatMessageCollection } from '@Services/Storage/collections/assistantCollections';

import { FINAL_ERROR_MESSAGES } from '../assistantErrors';
import { listLatestMessages, useChatRecords } from './useChatRecords';

const MUTATION_KEY = ['assistant'];
const HISTORY_DATE_COUNT = 2;

interface AiRequest {
  id: string;
  message: OutgoingMessage;
}

/** Returns the message that awaits its answer, even if the chat was closed in between. */
export function usePendingMessage(): OutgoingMessage | undefined {
  return useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as AiRequest).message,
  })[0];
}

/** Returns the function that sends a message and saves the exchange. A failure keeps the draft. */
export function useAiRequest(callbacks: {
  onSuccess(): void;
  onError(error: Error): void;
}): (request: AiRequest) => void {
  const queryClient = useQueryClient();
  const { camera } = useServices();
  const session = useAccountSession();
  const stores = useStores();
  const { updateDraft, saveExchange } = useChatRecords();
  const today = useToday();
  const { languageTag } = useLocale();
  const { weightUnit } = usePreferences();
  const { profile } = useWorkoutProfile();
  const { exercises } = useExercises();
  const { listInRange: listSessions } = useSessions();

  const buildRequest = ({ id, message: { kind, text } }: AiRequest): AssistantRequest => {
    const messages = listLatestMessages(
      stores.getReader(chatMessageCollection),
      HISTORY_DATE_COUNT,
    );
    return {
      requestId: id,
      kind,
      aiSharing: session.store.getState().account?.consent.aiSharing === true,
      message: text,
      today,
      locale: languageTag,
      ...buildRequestContext(kind, {
        today,
        messages,
        profile,
        weightUnit,
        exercises,
        listSessions,
      }),
    };
  };

  const sendRequest = async (request: AiRequest): Promise<void> => {
    const { kind, text, photoUri } = request.message;
    const { client, account } = session.store.getState();
    // An answer that arrives after sign-out must not be saved into another owner's chat.
    const isSameAccount = (): boolean => session.store.getState().account?.id === account?.id;

    updateDraft({ unansweredRequest: request });
    try {
      const photoPart = photoUri ? await camera.createPhotoPart(photoUri) : undefined;
      const answer = await postAssistantRequest(client, buildRequest(request), photoPart);
      if (!isSameAccount()) return;
      saveExchange({ kind, text, hasPhoto: photoUri !== null }, answer);
      updateDraft({ kind: 'reply', unansweredRequest: undefined });
    } catch (error) {
      const isFinal = getErrorCode(error) in FINAL_ERROR_MESSAGES;
      if (isFinal && isSameAccount()) updateDraft({ unansweredRequest: undefined });
      throw error;
    } finally {
      void session.refreshAccount();
    }
  };

  const { onSuccess, onError } = callbacks;
  const { mutate } = useMutation({ mutationKey: MUTATION_KEY, mutationFn: sendRequest, onError });
  return (request) => {
    // A second tap can arrive before the render that disables Send.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate(request, { onSuccess });
  };
}
