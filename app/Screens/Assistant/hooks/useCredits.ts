import { useAccountSession } from '@Contexts/AccountProvider';
import { getCurrentCredits } from '@Domain/Assistant/credits';
import type { Account } from '@Generated/types.gen';
import { useFormatters, useNow } from '@Hooks/useDeviceState';
import { getDatePart, toLocalDateTime } from '@Utils/clockTimes';

interface CreditBalance {
  remaining: number;
  limit: number;
  /** The local date of the reset, formatted. */
  resetDate: string;
}

export function useCredits({ credits }: Account): CreditBalance {
  const { formatDate } = useFormatters();
  const session = useAccountSession();
  // Re-renders each minute, so that an open chat sees the reset.
  useNow();
  const { used, limit, resetsAt } = getCurrentCredits(credits, session.getServerTime());
  const resetDate = formatDate(getDatePart(toLocalDateTime(Date.parse(resetsAt))), 'dayMonth');
  return { remaining: limit - used, limit, resetDate };
}
