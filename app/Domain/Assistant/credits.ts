import moment from 'moment';

import type { Credits } from '@Generated/types.gen';

/** Applies the monthly reset to cached credits, so that it happens offline too. */
export function getCurrentCredits(credits: Credits, serverTime: number): Credits {
  if (serverTime < Date.parse(credits.resetsAt)) return credits;
  const resetsAt = moment.utc(serverTime).startOf('month').add(1, 'month').toISOString();
  return { ...credits, used: 0, resetsAt };
}
