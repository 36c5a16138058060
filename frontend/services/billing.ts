import type { Unsubscribe } from './subscription';

export interface Product {
  id: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
  period: 'month' | 'year';
}

/** An app store's subscriptions. Every product grants the same entitlement: featured maps and the 3D view. */
export interface Billing {
  /** Resolves to an empty list if the build has no store. Rejects if the store cannot be reached. */
  getProducts(): Promise<Product[]>;
  /** Rejects with an error whose `message` the user sees. */
  purchase(productId: string): Promise<'purchased' | 'canceled'>;
  /** Resolves to whether the store account has an active subscription. Rejects as `purchase` does. */
  restore(): Promise<boolean>;
  /** Reports only what the store has confirmed. An unreachable store is not a lapse. */
  onEntitlementChange(listener: (isActive: boolean) => void): Unsubscribe;
}
