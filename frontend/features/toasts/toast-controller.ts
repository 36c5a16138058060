import { createStore } from 'zustand/vanilla';
import { getUserMessage, UserError } from '../errors/user-error';

export interface Toast {
  message: string;
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress(): void | Promise<void> };
  /** Runs when the toast ends without its action: by timeout, or because another toast replaces it. */
  onExpire?(): void | Promise<void>;
}

export type ToastController = ReturnType<typeof createToastController>;

export function createToastController() {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

  async function replaceToast(nextToast: Toast | null): Promise<void> {
    const { toast } = store.getState();
    store.setState({ toast: nextToast });
    try {
      await toast?.onExpire?.();
    } catch (error) {
      console.error('toast onExpire failed', error);
    }
  }

  function showToast(toast: Toast): void {
    void replaceToast(toast);
  }

  function showError(error: unknown): void {
    if (!(error instanceof UserError)) console.error(error);
    showToast({ message: getUserMessage(error), kind: 'error' });
  }

  async function runToastAction(): Promise<void> {
    const { toast } = store.getState();
    store.setState({ toast: null });
    try {
      await toast?.action?.onPress();
    } catch (error) {
      showError(error);
    }
  }

  return { store, showToast, showError, runToastAction, expireToast: () => replaceToast(null) };
}
