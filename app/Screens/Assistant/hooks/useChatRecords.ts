import { sortBy } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@Contexts/ServicesContext';
import { useStores } from '@Contexts/StoresProvider';
import {
  type CardRow,
  type ChatAnswer,
  type ChatDraft,
  type ChatMessage,
  EMPTY_DRAFT,
} from '@Domain/Assistant/chat';
import { useCommitChanges } from '@Hooks/useCommitChanges';
import { useRecords } from '@Hooks/useRecords';
import {
  chatDraftCollection,
  chatMessageCollection,
} from '@Services/Storage/collections/assistantCollections';
import type { RecordReader } from '@Services/Storage/RecordReader';
import { buildSaves, type RecordChange } from '@Stores/recordChanges';

export interface Confirmation {
  /** What the card shows from then on. */
  rows: CardRow[];
  buildChanges(): RecordChange[];
  undoMessage: string;
}

interface ChatRecords {
  readDraft(): ChatDraft;
  updateDraft(update: Partial<ChatDraft>): void;
  /** Appends both messages, and empties the draft if it holds the question. */
  saveExchange(question: Pick<ChatMessage, 'text' | 'kind' | 'hasPhoto'>, answer: ChatAnswer): void;
  /** Returns false, and saves nothing, unless the message is still `proposed`. */
  confirmProposal(messageId: string, confirmation: Confirmation): boolean;
  discardProposal(messageId: string, rows: CardRow[]): void;
}

/** Returns the messages of the last `dateCount` dates that have any, oldest first. */
export function listLatestMessages(
  reader: RecordReader<ChatMessage>,
  dateCount: number,
): ChatMessage[] {
  return sortBy(reader.listDates().slice(-dateCount).flatMap(reader.listOnDate), ['createdAt']);
}

export function useDraft(): ChatDraft {
  return useRecords(chatDraftCollection).getById(EMPTY_DRAFT.id) ?? EMPTY_DRAFT;
}

/** Each function reads the stored records when called, so it is safe after an await. */
export function useChatRecords(): ChatRecords {
  const { clock, generateId } = useServices();
  const stores = useStores();
  const commitChanges = useCommitChanges();

  const readDraft = (): ChatDraft =>
    stores.getReader(chatDraftCollection).getById(EMPTY_DRAFT.id) ?? EMPTY_DRAFT;
  const buildDraftSave = (update: Partial<ChatDraft>): RecordChange[] =>
    buildSaves(chatDraftCollection, [{ ...readDraft(), ...update }]);

  const resolveProposal = (
    messageId: string,
    status: ChatMessage['status'],
    { rows, buildChanges, undoMessage }: Confirmation,
  ): boolean => {
    const message = stores.getReader(chatMessageCollection).getById(messageId);
    if (message?.status !== 'proposed') return false;
    const messageSave = buildSaves(chatMessageCollection, [{ ...message, status, rows }]);
    return commitChanges([...messageSave, ...buildChanges()], undoMessage);
  };

  return {
    readDraft,
    confirmProposal: (messageId, confirmation) =>
      resolveProposal(messageId, 'confirmed', confirmation),
    discardProposal: (messageId, rows) =>
      resolveProposal(messageId, 'discarded', {
        rows,
        buildChanges: () => [],
        undoMessage: 'Suggestion discarded',
      }),
    updateDraft: (update) => commitChanges(buildDraftSave(update)),

    saveExchange(question, answer) {
      const lastMessage = listLatestMessages(stores.getReader(chatMessageCollection), 1).at(-1);
      const createdAt = Math.max(clock.getTime(), (lastMessage?.createdAt ?? 0) + 1);
      commitChanges([
        ...buildSaves(chatMessageCollection, [
          { ...question, id: generateId(), createdAt, role: 'user', status: 'sent' },
          {
            ...answer,
            id: generateId(),
            createdAt: createdAt + 1,
            role: 'assistant',
            kind: question.kind,
            status: answer.change ? 'proposed' : 'sent',
          },
        ]),
        ...buildDraftSave(readDraft().text.trim() === question.text ? { text: '' } : {}),
      ]);
      AccessibilityInfo.announceForAccessibility(answer.text);
    },
  };
}
