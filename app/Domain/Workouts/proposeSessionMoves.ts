import type { LocalDateTime } from '@Utils/clockTimes';

import { buildProposals, listConflicts } from './Conflicts/conflicts';
import { buildTimeline, type TimelineInput } from './Conflicts/timeline';

export interface SessionMove {
  sessionId: string;
  proposedStartAt: LocalDateTime | null;
}

/** Returns one entry per flagged session, in time order. */
export function proposeSessionMoves(input: TimelineInput): SessionMove[] {
  const timeline = buildTimeline(input);
  return buildProposals(timeline, listConflicts(timeline)).map(({ session, proposedStartAt }) => ({
    sessionId: session.id,
    proposedStartAt,
  }));
}
