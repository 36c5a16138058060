import { gzipTexts } from '@tarnway/core/formats/compression';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { UploadRecord } from '../../database/schema/uploads';
import { createUploadRepository } from '../../database/upload-repository';
import {
  UPLOAD_SITES,
  type ActivityUpload,
  type ActivityUploader,
  type ApiCredentials,
  type LinkedAccount,
  type UploadSite,
} from '../../services/activity-uploader';
import type { ActivitiesController } from '../activities/activities-controller';
import { getUserMessage, UserError } from '../errors/user-error';
import type { FeatureContext } from '../feature-context';
import { translateUploadError } from './upload-errors';

interface UploadsState {
  /** Grows with each change to an upload record. */
  revision: number;
  accounts: Record<UploadSite, LinkedAccount | null>;
}

interface RunningUpload {
  abortController: AbortController;
  deadlineMs: number;
}

const BASE_TIMEOUT_MS = 90_000;
/** Of the compressed file. It allows for a slow connection, and for the site's processing of a long track. */
const TIMEOUT_MS_PER_BYTE = 0.2;
/** The system suspends an upload in the background, so it gets at least this long after the app returns. */
const FOREGROUND_TIMEOUT_MS = 30_000;

function getUploadKey(activityId: string, site: UploadSite): string {
  return `${site}:${activityId}`;
}

export async function createUploadsController(
  { services, database, scheduler, deviceStore }: FeatureContext,
  { activities }: { activities: ActivitiesController },
) {
  const { activityUploaders, clock } = services;
  const repository = createUploadRepository(database);
  const store = createStore<UploadsState>(() => ({ revision: 0, accounts: { strava: null, sicami: null } }));
  const runningUploads = new Map<string, RunningUpload>();

  function incrementRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function requireUploader(site: UploadSite): ActivityUploader {
    const uploader = activityUploaders[site];
    if (!uploader) throw new UserError(t('uploads.manual.subtitle'));
    return uploader;
  }

  async function refreshAccount(site: UploadSite): Promise<void> {
    const account = await activityUploaders[site]?.readAccount().catch((error: unknown) => {
      console.error(`readAccount failed, site: ${site}`, error);
    });
    store.setState(({ accounts }) => ({ accounts: { ...accounts, [site]: account ?? null } }));
  }

  /** Resolves to false if the user cancels. */
  async function linkSite(site: UploadSite, credentials?: ApiCredentials): Promise<boolean> {
    try {
      return (await requireUploader(site).linkAccount(credentials)) !== null;
    } catch (error) {
      throw translateUploadError(error, site);
    } finally {
      await refreshAccount(site);
    }
  }

  async function unlinkSite(site: UploadSite): Promise<{ isRevoked: boolean }> {
    const result = await requireUploader(site).unlinkAccount();
    await refreshAccount(site);
    return result;
  }

  /** An unfinished record that no running upload belongs to was interrupted, and reads as failed. */
  async function listUploads(activityId: string): Promise<UploadRecord[]> {
    return (await repository.listRecords(activityId)).map((record) => {
      const isFinished = record.state === 'done' || record.state === 'failed';
      if (isFinished || runningUploads.has(getUploadKey(activityId, record.site))) return record;
      return { ...record, state: 'failed', error: t('uploads.errors.interrupted') };
    });
  }

  async function readUpload(activityId: string): Promise<ActivityUpload> {
    const activity = await activities.readActivity(activityId);
    if (!activity) throw new RangeError(`activityId must identify a saved activity, got ${activityId}`);
    const gzippedGpx = await gzipTexts(activities.generateGpxChunks(activityId));
    return { externalId: activityId, name: activity.name, type: activity.type, gzippedGpx };
  }

  /** Resolves to the finished record. */
  async function transferActivity(record: UploadRecord, runningUpload: RunningUpload): Promise<UploadRecord> {
    try {
      const upload = await readUpload(record.activityId);
      runningUpload.deadlineMs = clock.getNowMs() + BASE_TIMEOUT_MS + upload.gzippedGpx.length * TIMEOUT_MS_PER_BYTE;
      await repository.updateRecord({ ...record, state: 'uploading' });
      incrementRevision();
      const remoteId = await requireUploader(record.site).uploadActivity(upload, runningUpload.abortController.signal);
      return { ...record, state: 'done', remoteId };
    } catch (error) {
      // The site may have ended the link.
      await refreshAccount(record.site);
      return { ...record, state: 'failed', error: getUserMessage(translateUploadError(error, record.site)) };
    }
  }

  /** Starts or retries an upload, and resolves to its finished record, or to null if it is already running or done. */
  async function uploadActivity(activityId: string, site: UploadSite): Promise<UploadRecord | null> {
    if (!store.getState().accounts[site]) {
      throw new UserError(t('uploads.errors.notLinked', { siteName: t(`uploads.siteNames.${site}`) }));
    }
    const key = getUploadKey(activityId, site);
    if (runningUploads.has(key)) return null;
    const runningUpload = { abortController: new AbortController(), deadlineMs: Infinity };
    runningUploads.set(key, runningUpload);
    try {
      const records = await repository.listRecords(activityId);
      if (records.some((record) => record.site === site && record.state === 'done')) return null;
      const activity = await activities.readActivity(activityId);
      if (activity?.statistics.pointCount === 0) throw new UserError(t('uploads.errors.noTrack'));
      const record: UploadRecord = { activityId, site, state: 'pending', remoteId: null, error: null };
      await repository.upsertRecord(record);
      incrementRevision();
      const finishedRecord = await transferActivity(record, runningUpload);
      await repository.updateRecord(finishedRecord);
      return finishedRecord;
    } finally {
      runningUploads.delete(key);
      incrementRevision();
    }
  }

  async function openRemoteActivity({ site, remoteId }: UploadRecord): Promise<void> {
    if (remoteId !== null) await services.systemLauncher.openUrl(requireUploader(site).getActivityUrl(remoteId));
  }

  async function wipeData(): Promise<void> {
    for (const { abortController } of runningUploads.values()) abortController.abort();
    await Promise.all(UPLOAD_SITES.filter((site) => activityUploaders[site]).map(unlinkSite));
    await repository.deleteAllRecords();
    incrementRevision();
  }

  deviceStore.subscribe((state, previousState) => {
    if (!state.isForeground || previousState.isForeground) return;
    for (const upload of runningUploads.values()) {
      upload.deadlineMs = Math.max(upload.deadlineMs, clock.getNowMs() + FOREGROUND_TIMEOUT_MS);
    }
  });
  scheduler.addTask(function abortOverdueUploads(nowMs) {
    if (!deviceStore.getState().isForeground) return;
    for (const { abortController, deadlineMs } of runningUploads.values()) {
      if (nowMs >= deadlineMs) abortController.abort();
    }
  });
  await Promise.all(UPLOAD_SITES.map(refreshAccount));

  return { store, linkSite, unlinkSite, listUploads, uploadActivity, openRemoteActivity, wipeData };
}
