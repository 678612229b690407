import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { pick } from 'es-toolkit';

import { HEALTH_QUERY_KEY } from '@Constants/QueryKeys';
import { useServices } from '@Contexts/ServicesContext';
import { acceptsScores } from '@Domain/Challenges/challengePhase';
import type { ChallengeDetails, ScoreRequest } from '@Generated/types.gen';
import { useAccount } from '@Hooks/useAccount';
import { useToday } from '@Hooks/useDeviceState';
import { useSessions } from '@Hooks/useSessions';
import { useChallengeSummaries } from '@Screens/Challenges/hooks/useChallengeSummaries';
import { readHealthTotal } from '@Services/Health/readHealthTotal';
import { listDatesInRange } from '@Utils/dates';

const SCORED_FIELDS = ['id', 'name', 'metric', 'startDate', 'endDate'] as const;

interface ScoredChallenge extends Pick<ChallengeDetails, (typeof SCORED_FIELDS)[number]> {
  workoutCount: number;
}

export interface OwnScore {
  challenge: ScoredChallenge;
  score: ScoreRequest;
}

/** Reads the user's total in each challenge that accepts scores, while score sharing is on. */
export function useOwnScores(refetchInterval: number | false): UseQueryResult<OwnScore[]> {
  const { health } = useServices();
  const { status, account } = useAccount();
  const sessions = useSessions();
  const today = useToday();
  const isSharing = status === 'signedIn' && Boolean(account?.consent.scoreSharing);
  const hasHealthConsent = Boolean(account?.consent.health);
  const { reply: summaries = [] } = useChallengeSummaries(isSharing);

  const challenges = summaries
    .filter(
      ({ challenge, ownEntry }) => acceptsScores(challenge, today) && ownEntry.status !== 'removed',
    )
    .map(({ challenge }) => ({
      ...pick(challenge, SCORED_FIELDS),
      workoutCount: sessions.listFinishedOnDates(listDatesInRange(challenge)).length,
    }));

  const readScore = async (challenge: ScoredChallenge): Promise<OwnScore> => {
    const { metric, workoutCount } = challenge;
    if (metric !== 'workouts' && hasHealthConsent) {
      const total = await readHealthTotal(health, metric, challenge).catch((error) =>
        console.error('readHealthTotal failed', error),
      );
      if (typeof total === 'number') return { challenge, score: { metric, total } };
    }
    return { challenge, score: { metric: 'workouts', total: workoutCount } };
  };

  return useQuery({
    queryKey: [HEALTH_QUERY_KEY, 'scores', account?.id, hasHealthConsent, challenges],
    queryFn: () => Promise.all(challenges.map(readScore)),
    enabled: challenges.length > 0,
    refetchInterval,
  });
}
