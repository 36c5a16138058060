import { createStore } from 'zustand/vanilla';
import type { FeatureContext } from '../feature-context';
import { isSessionEndedError, type LiveShareApi } from './live-share-api';
import type { LiveSession } from './live-share-state';
import { createRequestThrottle } from './request-throttle';

const QUEUE_KEY = 'live-share.pending-deletions';

type PendingDeletion = Pick<LiveSession, 'id' | 'token' | 'expiresAtMs'>;

async function readDeletions({ services }: FeatureContext): Promise<PendingDeletion[]> {
  try {
    return JSON.parse((await services.secretStorage.readSecret(QUEUE_KEY)) ?? '[]');
  } catch (error) {
    console.warn(`secret ${QUEUE_KEY} is unreadable`, error);
    return [];
  }
}

/** Repeats the DELETE of each stopped session until it succeeds or the session expires, across restarts and wipes. */
export async function createDeletionQueue(context: FeatureContext, api: LiveShareApi) {
  const { secretStorage, clock } = context.services;
  const throttle = createRequestThrottle(context);
  const storedDeletions = await readDeletions(context);
  const store = createStore<{ deletions: PendingDeletion[]; isFirstAttempt: boolean }>(() => ({
    deletions: storedDeletions,
    isFirstAttempt: false,
  }));

  async function saveDeletions(deletions: PendingDeletion[]): Promise<void> {
    store.setState({ deletions });
    if (deletions.length > 0) await secretStorage.writeSecret(QUEUE_KEY, JSON.stringify(deletions));
    else await secretStorage.deleteSecret(QUEUE_KEY);
  }

  function removeDeletion({ id }: PendingDeletion): Promise<void> {
    return saveDeletions(store.getState().deletions.filter((deletion) => deletion.id !== id));
  }

  async function sendDeletion(deletion: PendingDeletion): Promise<void> {
    const isDeleted = await api.deleteSession(deletion).then(() => true, isSessionEndedError);
    if (isDeleted) await removeDeletion(deletion);
  }

  async function retryDeletions(nowMs: number): Promise<void> {
    for (const deletion of store.getState().deletions) {
      if (deletion.expiresAtMs <= nowMs) await removeDeletion(deletion);
    }
    const { deletions } = store.getState();
    if (deletions.length > 0 && throttle.acquireAttempt(nowMs)) await Promise.all(deletions.map(sendDeletion));
  }

  context.scheduler.addTask(retryDeletions);

  return {
    store,
    /** Resolves after the first attempt, to whether no deletion is pending. */
    async enqueueDeletion({ id, token, expiresAtMs }: LiveSession): Promise<boolean> {
      store.setState({ isFirstAttempt: true });
      const saving = saveDeletions([...store.getState().deletions, { id, token, expiresAtMs }]);
      throttle.resetThrottle();
      // The request does not depend on the write, which fails on a full disk.
      await Promise.all([saving.catch(console.warn), retryDeletions(clock.getNowMs())]);
      store.setState({ isFirstAttempt: false });
      return store.getState().deletions.length === 0;
    },
  };
}
