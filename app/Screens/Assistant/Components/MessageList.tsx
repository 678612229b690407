import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Caption } from '@Components/Caption';
import { Chip } from '@Components/Chip';
import { ChipStrip } from '@Components/ChipStrip';
import { EmptyState } from '@Components/EmptyState';
import { Column, Row } from '@Components/Layout';
import { SPACING } from '@Constants/Theme';
import type { ChatMessage } from '@Domain/Assistant/chat';
import { useRecords } from '@Hooks/useRecords';
import { chatMessageCollection } from '@Services/Storage/collections/assistantCollections';

import { usePendingMessage } from '../hooks/useAiRequest';
import { listLatestMessages } from '../hooks/useChatRecords';
import { AnswerCard, PendingAnswerCard } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';

const PAGE_DATE_COUNT = 7;

const SUGGESTED_QUESTIONS = [
  'Hours this week',
  'Estimated pay',
  'Next shift',
  'Next day off',
  'Next workout',
  'Water today',
  'Calories and protein left',
];

function renderMessage({ item }: { item: ChatMessage }): React.ReactElement {
  return (
    <Column style={styles.message}>
      {item.role === 'user' ? <QuestionBubble {...item} /> : <AnswerCard message={item} />}
    </Column>
  );
}

/** The chat, newest at the bottom. Earlier dates are parsed as the user scrolls up to them. */
export function MessageList({ onAsk }: { onAsk(text: string): void }): React.ReactNode {
  const reader = useRecords(chatMessageCollection);
  const pendingMessage = usePendingMessage();
  const [dateCount, setDateCount] = useState(PAGE_DATE_COUNT);
  const messages = useMemo(() => listLatestMessages(reader, dateCount), [dateCount, reader]);
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const lastMessageId = messages.at(-1)?.id;

  useEffect(() => void listRef.current?.scrollToEnd(), [lastMessageId, pendingMessage]);

  const suggestions = SUGGESTED_QUESTIONS.map((text) => (
    <Chip key={text} label={text} onPress={() => onAsk(text)} />
  ));

  if (messages.length === 0 && !pendingMessage) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
        <EmptyState
          icon="sparkles-outline"
          title="What do you need?"
          message="These answers are free and work offline."
        >
          <Row isWrapping justify="center">
            {suggestions}
          </Row>
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={messages}
      renderItem={renderMessage}
      keyExtractor={({ id }) => id}
      getItemType={({ role }) => role}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.2,
      }}
      onStartReached={() =>
        dateCount < reader.listDates().length && setDateCount(dateCount + PAGE_DATE_COUNT)
      }
      contentContainerStyle={styles.list}
      ListFooterComponent={
        pendingMessage ? (
          <Column gap="md">
            <QuestionBubble {...pendingMessage} hasPhoto={pendingMessage.photoUri !== null} />
            <PendingAnswerCard />
          </Column>
        ) : (
          <ChipStrip role="group" aria-label="Free questions">
            <Caption variant="captionStrong" color="accentText">
              Free
            </Caption>
            {suggestions}
          </ChipStrip>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  list: { paddingHorizontal: SPACING.lg },
  message: { paddingBottom: SPACING.md },
});
