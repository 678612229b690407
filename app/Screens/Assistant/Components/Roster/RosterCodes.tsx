import { useState } from 'react';

import { Button } from '@Components/Button';
import { ListRow } from '@Components/ListRow';
import { Section } from '@Components/Section';
import { listCodesWithoutTimes, suggestTimes } from '@Domain/Assistant/rosterReview';
import { useFormatters } from '@Hooks/useDeviceState';
import type { TimeSpan } from '@Utils/intervals';

import type { RosterReviewState } from '../../hooks/useRosterReview';
import { TimesSheet } from './TimesSheet';

/** Asks once for the times of each code that the roster does not explain. */
export function RosterCodes({ review, presets, updateReview }: RosterReviewState): React.ReactNode {
  const { formatTimeSpan } = useFormatters();
  const [openCode, setOpenCode] = useState<string>();
  const { entries, timesByCode } = review;
  const codes = listCodesWithoutTimes(entries);
  if (codes.length === 0) return null;

  const describeAnswer = (times: TimeSpan | null | undefined): string | undefined =>
    times === null ? 'Not a shift' : times && formatTimeSpan(times);
  const answerCode = (code: string, times: TimeSpan | null): void => {
    updateReview({ timesByCode: new Map(timesByCode).set(code, times) });
    setOpenCode(undefined);
  };

  return (
    <Section title="Codes">
      {codes.map((code) => (
        <ListRow
          key={code}
          icon="time-outline"
          title={`What hours is “${code}”?`}
          subtitle={describeAnswer(timesByCode.get(code))}
          warning={timesByCode.has(code) ? undefined : 'Set once for all its shifts'}
          onPress={() => setOpenCode(code)}
        />
      ))}
      {openCode !== undefined && (
        <TimesSheet
          title={`Hours for “${openCode}”`}
          initialValues={timesByCode.get(openCode) ?? suggestTimes(openCode, presets)}
          onSave={(times) => answerCode(openCode, times)}
          onClose={() => setOpenCode(undefined)}
        >
          <Button
            variant="text"
            label="It's not a shift"
            onPress={() => answerCode(openCode, null)}
          />
        </TimesSheet>
      )}
    </Section>
  );
}
