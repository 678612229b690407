import type { Tier } from '@Generated/types.gen';
import type { PurchaseResult } from '@Services/Billing/BillingService';
import { ServerBillingService } from '@Services/Billing/ServerBillingService';

export type ScriptedTier = Tier | 'lapsed';

/** A store that takes no payment. It sets the tier through a route of the dev server. */
export class FakeBillingService extends ServerBillingService {
  readonly canPurchase = true;
  purchaseResult: PurchaseResult = 'purchased';

  async purchase(): Promise<PurchaseResult> {
    if (this.purchaseResult === 'purchased') await this.setTier('member');
    return this.purchaseResult;
  }

  setPurchaseResult(purchaseResult: PurchaseResult): void {
    this.purchaseResult = purchaseResult;
  }

  async setTier(tier: ScriptedTier): Promise<void> {
    await this.client.put({ url: '/dev/tier', body: { tier } });
    await this.restore();
  }
}
