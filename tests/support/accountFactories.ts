import { randomUUID } from 'node:crypto';

import type { ScriptedTier } from '@Dev/fakes/FakeBillingService';
import type { Account, Entitlement } from '@Generated/types.gen';

export const TEST_EMAIL = 'nurse@example.com';
export const MILLISECONDS_PER_DAY = 86_400_000;

/** A trial ends 14 days after `time`, and a membership 30 days after. */
export function buildEntitlement(tier: ScriptedTier, time: number): Entitlement {
  const getTimeAfter = (dayCount: number) =>
    new Date(time + dayCount * MILLISECONDS_PER_DAY).toISOString();
  const overridesByTier: Record<ScriptedTier, Partial<Entitlement>> = {
    free: {},
    trial: { tier: 'trial', trialUsed: true, trialEndsAt: getTimeAfter(14) },
    member: { tier: 'member', memberUntil: getTimeAfter(30) },
    lapsed: { trialUsed: true, trialEndsAt: getTimeAfter(-31), memberUntil: getTimeAfter(-1) },
  };
  return {
    tier: 'free',
    trialUsed: false,
    trialEndsAt: null,
    memberUntil: null,
    ...overridesByTier[tier],
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: randomUUID(),
    email: TEST_EMAIL,
    displayName: null,
    entitlement: buildEntitlement('free', 0),
    consent: { sync: false, aiSharing: null, scoreSharing: false, health: false },
    credits: { used: 0, limit: 100, resetsAt: '2027-04-01T00:00:00Z' },
    aiProviderName: 'Scripted AI',
    serverTime: '2027-03-01T09:00:00Z',
    ...overrides,
  };
}
