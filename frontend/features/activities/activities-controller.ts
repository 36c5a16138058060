import { GPX_MIME_TYPE } from '@tarnway/core/formats/gpx-writer';
import type { ProgressCallback } from '@tarnway/core/formats/types';
import { MAX_NAME_LENGTH } from '@tarnway/core/text/name';
import type { TimeRange } from '@tarnway/core/track/trim';
import type { ActivityType } from '@tarnway/core/track/types';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createActivityRepository, HIDDEN_STATES } from '../../database/activity-repository';
import type { ActivityState } from '../../database/schema/activities';
import { createTrackRepository, type Activity } from '../../database/track-repository';
import { UserError } from '../errors/user-error';
import type { FeatureContext } from '../feature-context';
import { shareExportFile } from '../file-export/export-file';
import { stageImportedActivity } from './activity-import';
import { createActivityList } from './activity-list';
import { createActivityReader } from './activity-reader';
import { createSummaryWriter } from './activity-summaries';
import type { ActivityLabel, ImportedActivity } from './types';

function requireName(name: string): string {
  const trimmedName = name.trim().slice(0, MAX_NAME_LENGTH);
  if (trimmedName === '') throw new UserError(t('common.nameRequired'));
  return trimmedName;
}

export type ActivitiesController = Awaited<ReturnType<typeof createActivitiesController>>;

export async function createActivitiesController({ database, services, toasts }: FeatureContext) {
  const activityRepository = createActivityRepository(database);
  const repositories = { activityRepository, trackRepository: createTrackRepository(database) };
  const summaryWriter = createSummaryWriter(repositories);
  const { requireSavedRow, ...reader } = createActivityReader(repositories);
  /** `revision` grows with each change that a read can show. */
  const store = createStore(() => ({ revision: 0 }));
  /** Serializes the operations that delete points. */
  const enqueueRemoval = pLimit(1);

  function incrementRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  async function updateActivity(activityId: string, expectedState: ActivityState, fields: Partial<Activity>) {
    await activityRepository.updateActivity(activityId, expectedState, fields);
    incrementRevision();
  }

  /** Never rejects: what it cannot delete stays hidden, and the next start-up purges it. */
  async function purgeHiddenActivities(activityIds: readonly string[]): Promise<void> {
    try {
      for (const activityId of activityIds)
        await enqueueRemoval(() => activityRepository.purgeHiddenActivity(activityId));
    } catch (error) {
      console.error('purging hidden activities failed', error);
    }
  }

  async function requireUnfinishedRow(activityId: string): Promise<Activity> {
    const activity = await repositories.trackRepository.findUnfinishedActivity();
    if (activity?.id !== activityId) throw new Error(`activityId must be the unfinished activity, got ${activityId}`);
    return activity;
  }

  /** If it rejects, the recording is still unfinished, with every point. */
  async function finishRecording(activityId: string, { name, type }: ActivityLabel): Promise<void> {
    const activity = await requireUnfinishedRow(activityId);
    await summaryWriter.summarizeActivity(activity, { name: requireName(name), type, state: 'saved' });
    incrementRevision();
  }

  async function discardRecording(activityId: string): Promise<void> {
    await activityRepository.deleteActivity((await requireUnfinishedRow(activityId)).id);
  }

  /** Stores a hidden activity and resolves to its id. A rejection of `onProgress` cancels it and leaves nothing. */
  async function stageActivity(activity: ImportedActivity, onProgress?: ProgressCallback): Promise<string> {
    const id = services.generateId();
    try {
      await stageImportedActivity(
        repositories,
        { ...activity, id, name: requireName(activity.name) },
        async (fraction) => {
          await services.clock.yieldToEventLoop();
          await onProgress?.(fraction);
        },
      );
      return id;
    } catch (error) {
      await purgeHiddenActivities([id]);
      throw error;
    }
  }

  /** Hides the activity, and purges it when the toast with Undo ends. */
  async function deleteActivity(activityId: string): Promise<void> {
    const isHidden = await activityRepository.updateActivity(activityId, 'saved', { state: 'deleted' });
    // A second toast for the same activity would end the first one, and with it the Undo.
    if (!isHidden) return;
    incrementRevision();
    toasts.showToast({
      message: t('activities.deleted'),
      action: {
        label: t('common.actions.undo'),
        onPress: () => updateActivity(activityId, 'deleted', { state: 'saved' }),
      },
      onExpire: () => purgeHiddenActivities([activityId]),
    });
  }

  async function trimActivity(activityId: string, range: TimeRange): Promise<void> {
    await enqueueRemoval(async () => summaryWriter.trimActivity(await requireSavedRow(activityId), range));
    incrementRevision();
  }

  /** Opens the share sheet with a GPX file. */
  async function exportActivity(activityId: string): Promise<void> {
    const { name } = await requireSavedRow(activityId);
    await shareExportFile(services.fileStorage, {
      name,
      extension: 'gpx',
      mimeType: GPX_MIME_TYPE,
      async writeContent(writeChunk) {
        for await (const chunk of reader.generateGpxChunks(activityId)) {
          await writeChunk(chunk);
          await services.clock.yieldToEventLoop();
        }
      },
    });
  }

  async function wipeData(): Promise<void> {
    await enqueueRemoval(activityRepository.deleteAllActivities);
    incrementRevision();
  }

  await purgeHiddenActivities(await activityRepository.listIds(HIDDEN_STATES));

  return {
    ...createActivityList(activityRepository),
    ...reader,
    store,
    incrementRevision,
    finishRecording,
    discardRecording,
    stageActivity,
    discardStagedActivities: purgeHiddenActivities,
    renameActivity: async (activityId: string, name: string) =>
      updateActivity(activityId, 'saved', { name: requireName(name) }),
    changeActivityType: (activityId: string, type: ActivityType) => updateActivity(activityId, 'saved', { type }),
    deleteActivity,
    trimActivity,
    exportActivity,
    wipeData,
  };
}
