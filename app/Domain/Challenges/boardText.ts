import type { Board, BoardEntry } from '@Generated/types.gen';
import type { Formatters } from '@Utils/formatters';

import { formatTotal, type Metric } from './metrics';

export function describeScore(entry: BoardEntry, metric: Metric, formatters: Formatters): string {
  if (entry.score === null) return entry.status === 'removed' ? 'Score removed' : 'No score';
  return formatTotal(entry.score, entry.status === 'ranked' ? metric : 'workouts', formatters);
}

/** Returns undefined if nobody in first place is visible to the viewer. */
export function describeWinners({ entries }: Board, viewerId: string): string | undefined {
  const winners = entries.filter(({ rank }) => rank === 1);
  const isViewerWinner = winners.some(({ userId }) => userId === viewerId);
  if (isViewerWinner) return winners.length === 1 ? 'You won' : 'You share first place';
  if (winners.length > 2) return `${winners.length} people share first place`;
  const names = winners.map(({ displayName }) => displayName);
  return names.length > 0 ? `${names.join(' and ')} won` : undefined;
}
