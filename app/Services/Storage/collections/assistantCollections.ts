import {
  type ChatDraft,
  chatDraftSchema,
  type ChatMessage,
  chatMessageSchema,
} from '@Domain/Assistant/chat';
import { getDatePart } from '@Utils/clockTimes';

import type { Collection } from '../Collection';

export const chatMessageCollection: Collection<ChatMessage> = {
  name: 'chatMessage',
  scope: 'deviceAccount',
  schema: chatMessageSchema,
  // The UTC date keeps the messages in order across time zones. It is never shown.
  getDate: ({ createdAt }) => getDatePart(new Date(createdAt).toISOString()),
};

export const chatDraftCollection: Collection<ChatDraft> = {
  name: 'chatDraft',
  scope: 'deviceAccount',
  schema: chatDraftSchema,
};
