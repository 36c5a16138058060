import type { Billing } from '../services/billing';

/** The billing of a build without a store. It has no products and never grants the entitlement. */
export function createUnavailableBilling(): Billing {
  return {
    getProducts: () => Promise.resolve([]),
    purchase: (productId) =>
      Promise.reject(new Error(`productId ${productId} is not for sale: this build has no store`)),
    restore: () => Promise.resolve(false),
    onEntitlementChange: () => () => {},
  };
}
