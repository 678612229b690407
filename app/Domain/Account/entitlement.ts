import type { Entitlement, Tier } from '@Generated/types.gen';

/** Derives the tier at `time` from the dates, so that a cached entitlement lapses offline too. */
export function getTier(
  { memberUntil, trialEndsAt }: Pick<Entitlement, 'memberUntil' | 'trialEndsAt'>,
  time: number,
): Tier {
  if (memberUntil !== null && Date.parse(memberUntil) > time) return 'member';
  if (trialEndsAt !== null && Date.parse(trialEndsAt) > time) return 'trial';
  return 'free';
}
