import type { Client } from '@Generated/client';
import { getAccount } from '@Generated/sdk.gen';
import type { Entitlement } from '@Generated/types.gen';

import type { BillingService, MembershipPlan, PurchaseResult } from './BillingService';

/** Reads the entitlement from the server. No store is connected, so it sells nothing. */
export class ServerBillingService implements BillingService {
  readonly canPurchase: boolean = false;
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();

  constructor(protected readonly client: Client) {}

  async getEntitlement(): Promise<Entitlement> {
    const { data } = await getAccount({ client: this.client });
    return data.entitlement;
  }

  async purchase(_plan: MembershipPlan): Promise<PurchaseResult> {
    return 'unavailable';
  }

  async restore(): Promise<Entitlement> {
    const entitlement = await this.getEntitlement();
    this.listeners.forEach((listener) => listener(entitlement));
    return entitlement;
  }

  onChange(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
