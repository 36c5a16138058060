import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { createStoredValue } from '../../database/stored-value';
import { ignoreDiskFull } from '../errors/ignore-disk-full';
import type { FeatureContext } from '../feature-context';

type BillingOperation = 'purchase' | 'restore';

/** Why the last operation unlocked nothing. A canceled purchase has no failure. */
export type BillingFailure = { kind: 'nothingToRestore' } | { kind: BillingOperation; message: string };

interface SubscriptionState {
  isPaywallOpen: boolean;
  pendingOperation: BillingOperation | null;
  failure: BillingFailure | null;
  /** True from a lapse until the user dismisses its notice or subscribes again. */
  hasLapseNotice: boolean;
}

/** Keeps the setting `subscriptionActive` equal to the last entitlement that the store confirmed. */
export async function createSubscriptionController({ services, database, settings, toasts }: FeatureContext) {
  const { billing } = services;
  const storedLapseNotice = createStoredValue<boolean>(database, 'hasLapseNotice');
  const hasLapseNotice = (await storedLapseNotice.readValue()) ?? false;
  const store = createStore<SubscriptionState>(() => ({
    isPaywallOpen: false,
    pendingOperation: null,
    failure: null,
    hasLapseNotice,
  }));
  let isEntitled = settings.store.getState().subscriptionActive;
  let handleUnlocked: (() => void) | undefined;

  /** `onUnlocked` runs if a purchase or restore succeeds before the paywall closes. */
  function openPaywall(onUnlocked?: () => void): void {
    handleUnlocked = onUnlocked;
    store.setState({ isPaywallOpen: true, failure: null });
  }

  function closePaywall(): void {
    handleUnlocked = undefined;
    store.setState({ isPaywallOpen: false, failure: null });
  }

  function setLapseNotice(isShown: boolean): Promise<void> {
    store.setState({ hasLapseNotice: isShown });
    return (isShown ? storedLapseNotice.writeValue(true) : storedLapseNotice.deleteValue()).catch(ignoreDiskFull);
  }

  async function applyEntitlement(isActive: boolean): Promise<void> {
    if (!isActive && !isEntitled) return;
    isEntitled = isActive;
    await settings.updateSettings({ subscriptionActive: isActive }).catch((error: unknown) => {
      ignoreDiskFull(error);
      // The store's answer applies even if it cannot be saved. The store reports it again after a restart.
      settings.store.setState({ subscriptionActive: isActive });
    });
    if (isActive) {
      handleUnlocked?.();
      closePaywall();
    }
    await setLapseNotice(!isActive);
  }

  /** `requestEntitlement` resolves to whether the store granted the entitlement. */
  async function runOperation(operation: BillingOperation, requestEntitlement: () => Promise<boolean>): Promise<void> {
    if (store.getState().pendingOperation) return;
    store.setState({ pendingOperation: operation, failure: null });
    try {
      if (!(await requestEntitlement())) return;
      toasts.showToast({ message: t(`subscription.success.${operation}`) });
      await applyEntitlement(true).catch(toasts.showError);
    } catch (error) {
      store.setState({ failure: { kind: operation, message: error instanceof Error ? error.message : String(error) } });
    } finally {
      store.setState({ pendingOperation: null });
    }
  }

  function purchase(productId: string): Promise<void> {
    return runOperation('purchase', async () => (await billing.purchase(productId)) === 'purchased');
  }

  function restore(): Promise<void> {
    return runOperation('restore', async () => {
      const isActive = await billing.restore();
      if (!isActive) store.setState({ failure: { kind: 'nothingToRestore' } });
      return isActive;
    });
  }

  /** Runs after the settings are wiped. The subscription belongs to the store account, so it stays active. */
  async function wipeData(): Promise<void> {
    closePaywall();
    await setLapseNotice(false);
    if (isEntitled) await settings.updateSettings({ subscriptionActive: true });
  }

  billing.onEntitlementChange((isActive) => void applyEntitlement(isActive).catch(toasts.showError));

  return {
    store,
    openPaywall,
    closePaywall,
    purchase,
    restore,
    dismissLapseNotice: () => setLapseNotice(false),
    wipeData,
  };
}
