import type { Entitlement } from '@Generated/types.gen';

export type MembershipPlan = 'monthly';
export type PurchaseResult = 'purchased' | 'canceled' | 'declined' | 'unavailable';

/** The subscription of one account. */
export interface BillingService {
  readonly canPurchase: boolean;
  getEntitlement(): Promise<Entitlement>;
  purchase(plan: MembershipPlan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** Returns the function that unsubscribes. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
