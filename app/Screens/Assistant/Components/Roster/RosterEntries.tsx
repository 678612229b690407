import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Caption } from '@Components/Caption';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/ListRow';
import { Section } from '@Components/Section';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/Theme';
import {
  type CheckedEntry,
  type EntryProblem,
  type ReviewEntry,
  suggestTimes,
} from '@Domain/Assistant/rosterReview';
import { useFormatters } from '@Hooks/useDeviceState';
import { joinDetails } from '@Utils/text';

import type { RosterReviewState } from '../../hooks/useRosterReview';
import { TimesSheet } from './TimesSheet';

const PROBLEM_LABELS: Record<EntryProblem, string> = {
  unreadable: 'Hard to read. Check it, then include it.',
  missingTimes: 'Needs times',
  overlap: 'Overlaps another shift here, so it will be skipped',
  otherWorkplaceOverlap: 'Overlaps a shift at another workplace',
};

export function RosterEntries({
  review,
  entries,
  presets,
  updateReview,
}: RosterReviewState): React.ReactNode {
  const { formatDate, formatTimeSpan } = useFormatters();
  const [openEntry, setOpenEntry] = useState<CheckedEntry & { index: number }>();

  const updateEntry = (updatedIndex: number, update: Partial<ReviewEntry>): void =>
    updateReview({
      entries: review.entries.map((entry, index) =>
        index === updatedIndex ? { ...entry, ...update } : entry,
      ),
    });

  const renderEntry = (entry: CheckedEntry, index: number): React.ReactNode => {
    const { date, code, times, isIncluded, problem } = entry;
    const dateText = formatDate(date, 'short');
    const openEditor = (): void => setOpenEntry({ ...entry, index });
    const toggleEntry = (): void => updateEntry(index, { isIncluded: !isIncluded });
    return (
      <ListRow
        key={index}
        title={dateText}
        subtitle={joinDetails(code, times && formatTimeSpan(times))}
        warning={problem && PROBLEM_LABELS[problem]}
        onPress={openEditor}
        trailing={
          <Touchable
            role="checkbox"
            aria-label={`Include ${dateText}`}
            aria-checked={isIncluded}
            onPress={isIncluded || times ? toggleEntry : openEditor}
            style={styles.checkbox}
          >
            <Icon name={isIncluded ? 'checkbox' : 'square-outline'} size={28} color="accentText" />
          </Touchable>
        }
      />
    );
  };

  return (
    <Section title="Shifts" accessory={<Caption>Tap one to edit it</Caption>}>
      {entries.map(renderEntry)}
      {openEntry && (
        <TimesSheet
          title="Edit shift"
          initialValues={{
            ...(openEntry.times ?? suggestTimes(openEntry.code, presets)),
            date: openEntry.date,
          }}
          onSave={({ date, ...times }) => {
            updateEntry(openEntry.index, { date, times, isIncluded: true, isUnreadable: false });
            setOpenEntry(undefined);
          }}
          onClose={() => setOpenEntry(undefined)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ checkbox: { padding: SPACING.sm } });
