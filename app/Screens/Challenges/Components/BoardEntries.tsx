import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import { useState } from 'react';

import { Caption } from '@Components/Caption';
import { ListRow } from '@Components/ListRow';
import { Section } from '@Components/Section';
import type { Board, BoardEntry } from '@Generated/types.gen';
import { formatCount } from '@Utils/text';

import { EntryRow } from './EntryRow';
import { MemberSheet } from './MemberSheet';

interface BoardEntriesProps {
  board: Board;
  viewerId: string;
}

export function BoardEntries({ board, viewerId }: BoardEntriesProps): React.ReactNode {
  const navigation = useNavigation();
  const [menuEntry, setMenuEntry] = useState<BoardEntry>();
  const { challenge, entries } = board;
  const {
    ranked = [],
    workoutFallback = [],
    unscored = [],
    removed = [],
  } = groupBy(entries, ({ status }) => status);
  const unranked = [...unscored, ...removed];
  const blockedCount = challenge.memberCount - entries.length;

  const renderEntry = (entry: BoardEntry): React.ReactNode => (
    <EntryRow
      key={entry.userId}
      board={board}
      entry={entry}
      isOwn={entry.userId === viewerId}
      onOpenMenu={() => setMenuEntry(entry)}
    />
  );

  return (
    <>
      {ranked.length > 0 && <Section title="Leaderboard">{ranked.map(renderEntry)}</Section>}
      {workoutFallback.length > 0 && (
        <Section title="By workouts">
          <Caption>People without health data are listed here, outside the ranking.</Caption>
          {workoutFallback.map(renderEntry)}
        </Section>
      )}
      {unranked.length > 0 && (
        <Section title={unranked.length === entries.length ? 'People' : 'Not ranked'}>
          {unranked.map(renderEntry)}
        </Section>
      )}
      {blockedCount > 0 && (
        <ListRow
          icon="eye-off-outline"
          title={`${formatCount(blockedCount, 'blocked person', 'blocked people')} hidden`}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      )}
      {menuEntry && (
        <MemberSheet
          challengeId={challenge.id}
          entry={menuEntry}
          canRemove={challenge.ownerId === viewerId}
          onClose={() => setMenuEntry(undefined)}
        />
      )}
    </>
  );
}
