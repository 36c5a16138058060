import { BackupError } from '@tarnway/core/backup/backup-error';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { UserError } from '../errors/user-error';
import type { FeatureContext } from '../feature-context';
import { exportBackup, hasCredential } from './export-backup';
import { restoreBackup } from './restore-backup';
import type { RestoreCounts, UserDataDependencies } from './types';
import { wipeAllData } from './wipe-all-data';

export type UserDataOperation = 'export' | 'restore' | 'wipe';

interface UserDataState {
  /** Only one runs at a time. */
  operation: UserDataOperation | null;
  percent: number;
  isCanceling: boolean;
}

const IDLE_STATE: UserDataState = { operation: null, percent: 0, isCanceling: false };

class CancellationError extends Error {}

export async function createUserDataController(featureContext: FeatureContext, dependencies: UserDataDependencies) {
  const context = { ...featureContext, ...dependencies };
  const { services, toasts, mapSources } = context;
  const store = createStore(() => IDLE_STATE);
  let runningOperation: Promise<unknown> = Promise.resolve();

  async function reportProgress(fraction: number): Promise<void> {
    const percent = Math.floor(100 * fraction);
    if (percent !== store.getState().percent) store.setState({ percent });
    await services.clock.yieldToEventLoop();
    if (store.getState().isCanceling) throw new CancellationError();
  }

  /** Resolves to null if it was canceled, or if another operation is running. */
  async function runOperation<Result>(
    operation: UserDataOperation,
    runTask: () => Promise<Result>,
  ): Promise<Result | null> {
    if (store.getState().operation) return null;
    store.setState({ operation });
    const result = runTask().finally(() => store.setState(IDLE_STATE));
    runningOperation = result.catch(() => undefined);
    try {
      return await result;
    } catch (error) {
      if (error instanceof CancellationError) return null;
      throw error instanceof BackupError ? new UserError(t(`userData.errors.${error.code}`), { cause: error }) : error;
    }
  }

  function cancelOperation(): void {
    if (store.getState().operation) store.setState({ isCanceling: true });
  }

  async function exportData(): Promise<void> {
    await runOperation('export', async () => {
      await exportBackup(context, reportProgress);
      const count = mapSources.listCustomSources().filter(hasCredential).length;
      if (count > 0) toasts.showToast({ kind: 'info', message: t('userData.export.omittedSources', { count }) });
    });
  }

  /** Asks for a backup file and restores it. Resolves to null if the user cancels. */
  async function restoreData(): Promise<RestoreCounts | null> {
    const file = await services.filePicker.pickFile();
    if (!file) return null;
    return runOperation('restore', async () => {
      // This completes a pending deletion, whose item the backup may bring back.
      await toasts.expireToast();
      return restoreBackup(context, file, reportProgress);
    });
  }

  async function wipeData(): Promise<void> {
    cancelOperation();
    await runningOperation;
    await runOperation('wipe', async () => {
      await toasts.expireToast();
      await wipeAllData(context);
      // A feature may have shown a warning, such as a live share that is still to be ended.
      if (!toasts.store.getState().toast) toasts.showToast({ kind: 'success', message: t('userData.wipe.done') });
    });
  }

  return { store, exportData, restoreData, cancelOperation, wipeData };
}
