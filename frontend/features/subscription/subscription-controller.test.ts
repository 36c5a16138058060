import { startTestApp } from '@tarnway/dev/testing/test-app';
import { describe, expect, it, vi } from 'vitest';
import { createUnavailableBilling } from '../../adapters/unavailable-billing';

const PRODUCT_ID = 'featured-maps-yearly';

const isActive = (app) => app.runtime.settings.store.getState().subscriptionActive;
const getState = (app) => app.runtime.subscription.store.getState();

async function startWithPaywall(billingState = {}) {
  const app = await startTestApp();
  const onUnlocked = vi.fn();
  app.standIns.billing.store.setState(billingState);
  app.runtime.subscription.openPaywall(onUnlocked);
  return { app, onUnlocked, subscription: app.runtime.subscription };
}

async function startSubscribed() {
  const app = await startTestApp();
  await app.runtime.subscription.purchase(PRODUCT_ID);
  return app;
}

async function reportEntitlement(app, isEntitled) {
  app.standIns.billing.reportEntitlement(isEntitled);
  await vi.waitFor(() => expect(getState(app).hasLapseNotice).toBe(!isEntitled));
}

describe('purchase', () => {
  it('unlocks, closes the paywall and calls onUnlocked once', async () => {
    const { app, subscription, onUnlocked } = await startWithPaywall();

    await subscription.purchase(PRODUCT_ID);

    expect(isActive(app)).toBe(true);
    expect(getState(app)).toMatchObject({ isPaywallOpen: false, pendingOperation: null });
    expect(onUnlocked).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['fail', { kind: 'purchase', message: 'Your payment method was declined.' }],
    ['cancel', null],
  ])('leaves the paywall open if the store behavior is %s', async (behavior, expectedFailure) => {
    const { app, subscription } = await startWithPaywall({ behavior });

    await subscription.purchase(PRODUCT_ID);

    expect(isActive(app)).toBe(false);
    expect(getState(app)).toMatchObject({ isPaywallOpen: true, pendingOperation: null, failure: expectedFailure });
  });

  it('asks the store once for a double tap', async () => {
    const { app, subscription } = await startWithPaywall();
    const purchase = vi.spyOn(app.standIns.billing, 'purchase');

    await Promise.all([subscription.purchase(PRODUCT_ID), subscription.purchase(PRODUCT_ID)]);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('unlocks without calling onUnlocked if it completes after the paywall has closed', async () => {
    const { app, subscription, onUnlocked } = await startWithPaywall({ behavior: 'hang' });
    const pendingPurchase = subscription.purchase(PRODUCT_ID);

    subscription.closePaywall();
    app.standIns.billing.store.setState({ behavior: 'succeed' });
    await pendingPurchase;

    expect(isActive(app)).toBe(true);
    expect(onUnlocked).not.toHaveBeenCalled();
  });

  it('unlocks on a full disk', async () => {
    const { app, subscription } = await startWithPaywall();
    app.standIns.disk.store.setState({ mode: 'full' });

    await subscription.purchase(PRODUCT_ID);

    expect(isActive(app)).toBe(true);
    expect(getState(app)).toMatchObject({ isPaywallOpen: false, failure: null });
  });
});

describe('restore', () => {
  it('unlocks if the store account is subscribed', async () => {
    const { app, subscription, onUnlocked } = await startWithPaywall({ isSubscribed: true });

    await subscription.restore();

    expect(isActive(app)).toBe(true);
    expect(onUnlocked).toHaveBeenCalledTimes(1);
  });

  it('reports that there is nothing to restore', async () => {
    const { app, subscription } = await startWithPaywall();

    await subscription.restore();

    expect(getState(app)).toMatchObject({ isPaywallOpen: true, failure: { kind: 'nothingToRestore' } });
  });

  it('keeps the entitlement if the store is unreachable', async () => {
    const app = await startSubscribed();
    app.standIns.connectivityMonitor.store.setState({ mode: 'offline' });

    await app.runtime.subscription.restore();

    expect(getState(app).failure.kind).toBe('restore');
    expect(isActive(app)).toBe(true);
  });
});

describe('entitlement', () => {
  it('persists after an offline restart', async () => {
    const app = await startSubscribed();
    app.standIns.connectivityMonitor.store.setState({ mode: 'offline' });

    expect(isActive(await app.restartProcess())).toBe(true);
  });

  it('persists after a wipe', async () => {
    const app = await startSubscribed();

    await app.runtime.settings.wipeData();
    await app.runtime.subscription.wipeData();

    expect(isActive(await app.restartProcess())).toBe(true);
  });

  it('ends on a lapse, with a notice that survives a restart', async () => {
    const app = await startSubscribed();

    await reportEntitlement(app, false);
    const restartedApp = await app.restartProcess();

    expect(isActive(restartedApp)).toBe(false);
    expect(getState(restartedApp).hasLapseNotice).toBe(true);
  });

  it('returns on a renewal', async () => {
    const app = await startSubscribed();
    await reportEntitlement(app, false);

    await reportEntitlement(app, true);

    expect(isActive(app)).toBe(true);
  });

  it('gives no lapse notice to a user who never subscribed', async () => {
    const app = await startTestApp();

    app.standIns.billing.reportEntitlement(false);
    await app.standIns.clock.advanceSeconds(1);

    expect(getState(app).hasLapseNotice).toBe(false);
  });

  it('is never granted by the production billing', async () => {
    const app = await startTestApp({ services: { billing: createUnavailableBilling() } });

    await app.runtime.subscription.purchase(PRODUCT_ID);
    await app.runtime.subscription.restore();

    expect(isActive(app)).toBe(false);
  });
});
