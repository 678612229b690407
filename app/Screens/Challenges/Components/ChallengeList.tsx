import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { Column } from '@Components/Layout';
import { RetryBanner } from '@Components/RetryBanner';
import { SPACING } from '@Constants/Theme';
import { type ChallengePhase, getChallengePhase } from '@Domain/Challenges/challengePhase';
import type { ChallengeSummary } from '@Generated/types.gen';
import { useToday } from '@Hooks/useDeviceState';
import type { IsoDate } from '@Utils/dates';

import { ChallengeCard } from './ChallengeCard';
import { NoPrizesNote } from './NoPrizesNote';

interface ListItem {
  summary: ChallengeSummary;
  /** Set on the first item of each phase. */
  heading: string | undefined;
}

/** `summaries` arrive with the latest end date first. */
function buildListItems(summaries: ChallengeSummary[], today: IsoDate): ListItem[] {
  const filterByPhase = (phase: ChallengePhase): ChallengeSummary[] =>
    summaries.filter(({ challenge }) => getChallengePhase(challenge, today) === phase);
  const groups = {
    Active: filterByPhase('active').reverse(),
    Upcoming: sortBy(filterByPhase('upcoming'), [({ challenge }) => challenge.startDate]),
    Finished: filterByPhase('finished'),
  };
  return Object.entries(groups).flatMap(([heading, group]) =>
    group.map((summary, index) => ({ summary, heading: index === 0 ? heading : undefined })),
  );
}

export function ChallengeList({ summaries }: { summaries: ChallengeSummary[] }): React.ReactNode {
  return (
    <FlashList
      data={buildListItems(summaries, useToday())}
      keyExtractor={({ summary }) => summary.challenge.id}
      renderItem={({ item: { summary, heading } }) => (
        <Column gap="sm" style={styles.item}>
          {heading !== undefined && (
            <AppText role="heading" variant="heading" style={styles.item}>
              {heading}
            </AppText>
          )}
          <ChallengeCard {...summary} />
        </Column>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={RetryBanner}
      ListFooterComponent={NoPrizesNote}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  item: { paddingTop: SPACING.sm },
  footer: { paddingVertical: SPACING.lg },
});
