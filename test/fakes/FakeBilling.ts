import type { Billing, Entitlement } from '@/services/billing';

export class FakeBilling implements Billing {
  entitlement: Entitlement | null = null;

  getPrice = jest.fn(async () => '£4.99');
  subscribe = jest.fn(async () => (this.entitlement = { proof: 'active', willRenew: true }));
  restore = jest.fn(async () => this.entitlement);
  getEntitlement = jest.fn(async () => this.entitlement);
}
