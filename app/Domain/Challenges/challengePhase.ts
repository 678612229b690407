import type { ChallengeDetails } from '@Generated/types.gen';
import { countDaysBetween, type DateRange, type IsoDate } from '@Utils/dates';

export type ChallengePhase = 'active' | 'upcoming' | 'finished';

export function getChallengePhase(
  { startDate, endDate }: DateRange,
  today: IsoDate,
): ChallengePhase {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'finished' : 'active';
}

/** A finished challenge accepts late totals until the server marks it final. */
export function acceptsScores(challenge: ChallengeDetails, today: IsoDate): boolean {
  return today >= challenge.startDate && !challenge.isFinal;
}

export function describeTimeLeft(challenge: ChallengeDetails, today: IsoDate): string {
  switch (getChallengePhase(challenge, today)) {
    case 'upcoming': {
      const dayCount = countDaysBetween(today, challenge.startDate);
      return dayCount === 1 ? 'Starts tomorrow' : `Starts in ${dayCount} days`;
    }
    case 'active': {
      const dayCount = countDaysBetween(today, challenge.endDate) + 1;
      return dayCount === 1 ? 'Last day' : `${dayCount} days left`;
    }
    case 'finished':
      return challenge.isFinal ? 'Final result' : 'Waiting for the last scores';
  }
}
