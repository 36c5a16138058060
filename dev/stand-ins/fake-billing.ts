import type { Billing, Product } from '@tarnway/frontend/services/billing';
import type { StandInContext } from './stand-in-context';
import { createStandInStore } from './stand-in-store';

const PRODUCT: Product = { id: 'featured-maps-yearly', displayPrice: '€19.99', period: 'year' };

/** `hang` answers once another behavior is selected. `unavailable` is a build without a store. */
type BillingBehavior = 'succeed' | 'cancel' | 'fail' | 'hang' | 'unavailable';

interface FakeBillingState {
  behavior: BillingBehavior;
  /** The state of the store account. Set directly, it is a purchase on another phone, which `restore` finds. */
  isSubscribed: boolean;
}

export function createFakeBilling({ stateStorage, connectivityMonitor }: StandInContext) {
  const store = createStandInStore<FakeBillingState>(stateStorage, 'billing', {
    behavior: 'succeed',
    isSubscribed: false,
  });
  const listeners = new Set<(isActive: boolean) => void>();

  /** Changes the store account and tells the app, as a lapse or a renewal does. */
  function reportEntitlement(isActive: boolean): void {
    store.setState({ isSubscribed: isActive });
    listeners.forEach((listener) => listener(isActive));
  }

  function assertOnline(): void {
    if (connectivityMonitor.store.getState().mode === 'offline') throw new Error('The store could not be reached.');
  }

  async function waitForBehavior(): Promise<BillingBehavior> {
    assertOnline();
    while (store.getState().behavior === 'hang') {
      await new Promise<void>((resolve) => {
        const unsubscribe = store.subscribe(() => resolve(unsubscribe()));
      });
    }
    return store.getState().behavior;
  }

  const billing: Billing = {
    async getProducts() {
      if (store.getState().behavior === 'unavailable') return [];
      assertOnline();
      return [PRODUCT];
    },
    async purchase(productId) {
      const behavior = await waitForBehavior();
      if (productId !== PRODUCT.id || behavior === 'unavailable') throw new Error('This item is not for sale.');
      if (behavior === 'fail') throw new Error('Your payment method was declined.');
      if (behavior === 'cancel') return 'canceled';
      reportEntitlement(true);
      return 'purchased';
    },
    async restore() {
      const behavior = await waitForBehavior();
      if (behavior === 'fail') throw new Error('The store is not responding.');
      return behavior !== 'unavailable' && store.getState().isSubscribed;
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return { ...billing, store, reportEntitlement };
}
