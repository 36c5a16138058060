import { scaleProgress } from '@tarnway/core/formats/progress';
import type { ProgressCallback } from '@tarnway/core/formats/types';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { INCOMING_FILE_PATH, type OpenIncomingFile } from '../../services/file-picker';
import { getUserMessage, UserError } from '../errors/user-error';
import type { FeatureContext } from '../feature-context';
import { buildImportPreview } from './import-preview';
import { createDefaultSelection } from './import-selection';
import { writeImport } from './import-writer';
import { readPickedFile, throwUnreadableFileError } from './read-picked-file';
import type { FileImportDependencies, FileImportState, ImportResult, ImportSelection, ImportTarget } from './types';

const READ_PROGRESS_FRACTION = 0.8;

/** Leads one file at a time from reading through its preview to saving. */
export async function createFileImportController(context: FeatureContext, dependencies: FileImportDependencies) {
  const { services, toasts } = context;
  const importContext = { ...context, ...dependencies };
  const store = createStore<FileImportState>(() => ({ step: 'idle' }));
  let abortController = new AbortController();
  let pendingWrite: Promise<unknown> = Promise.resolve();

  function replaceState(state: FileImportState): void {
    store.setState(state, true);
  }

  /** Aborts the previous step. An aborted step no longer changes the state. */
  function startStep(): AbortSignal {
    abortController.abort();
    abortController = new AbortController();
    return abortController.signal;
  }

  function createProgressReporter(signal: AbortSignal): ProgressCallback {
    return async (fraction) => {
      await services.clock.yieldToEventLoop();
      if (signal.aborted) throw new Error('import aborted');
      store.setState({ fraction });
    };
  }

  /** Never rejects: a refusal becomes the `failed` step. */
  async function readFile(openFile: OpenIncomingFile): Promise<void> {
    if (store.getState().step === 'saving') return toasts.showError(new UserError(t('fileImport.errors.busy')));
    const signal = startStep();
    const onProgress = createProgressReporter(signal);
    let fileName = '';
    try {
      const pickedFile = await openFile().catch(throwUnreadableFileError);
      if (signal.aborted) return;
      fileName = pickedFile.name;
      replaceState({ step: 'reading', fileName, fraction: 0 });
      const file = await readPickedFile(pickedFile, scaleProgress(onProgress, 0, READ_PROGRESS_FRACTION));
      const onPreviewProgress = scaleProgress(onProgress, READ_PROGRESS_FRACTION, 1);
      const preview = await buildImportPreview(importContext, { ...file, fileName }, onPreviewProgress);
      if (signal.aborted) return;
      replaceState({ step: 'preview', fileName, preview, selection: createDefaultSelection(preview, 'route') });
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof UserError)) console.error(error);
      replaceState({ step: 'failed', fileName, message: getUserMessage(error) });
    }
  }

  async function pickFile(): Promise<void> {
    const file = await services.filePicker.pickFile().catch(throwUnreadableFileError);
    if (file) await readFile(async () => file);
  }

  function updateSelection(changes: Partial<ImportSelection>): void {
    const state = store.getState();
    if (state.step === 'preview') replaceState({ ...state, selection: { ...state.selection, ...changes } });
  }

  function selectTarget(target: ImportTarget): void {
    const state = store.getState();
    if (state.step === 'preview') updateSelection(createDefaultSelection(state.preview, target));
  }

  /** Resolves to null if it is canceled. After a failure or `cancelSaving`, the preview returns. */
  async function saveSelection(): Promise<ImportResult | null> {
    const previewState = store.getState();
    if (previewState.step !== 'preview') return null;
    const signal = startStep();
    signal.addEventListener('abort', () => store.getState().step === 'saving' && replaceState(previewState));
    replaceState({ step: 'saving', fileName: previewState.fileName, fraction: 0 });
    try {
      const result = await (pendingWrite = writeImport(importContext, previewState, createProgressReporter(signal)));
      // A cancellation during the final transaction comes too late, so the restored preview is obsolete too.
      if (!signal.aborted || store.getState() === previewState) replaceState({ step: 'idle' });
      toasts.showToast({ message: t(`fileImport.saved.${result.kind}`, { count: result.count }) });
      return result;
    } catch (error) {
      if (signal.aborted) return null;
      replaceState(previewState);
      throw error;
    }
  }

  /** Cancels any work and releases the content of the file. */
  function closeFile(): void {
    replaceState({ step: 'idle' });
    abortController.abort();
  }

  async function wipeData(): Promise<void> {
    closeFile();
    await Promise.allSettled([pendingWrite]);
    await services.fileStorage.deleteFile(INCOMING_FILE_PATH);
  }

  return {
    store,
    pickFile,
    /** The UI calls it on each mount, because Android can open a new activity with a file in a running process. */
    watchIncomingFiles: () => services.filePicker.subscribeToIncomingFiles((openFile) => void readFile(openFile)),
    selectTarget,
    updateSelection,
    saveSelection,
    cancelSaving: () => abortController.abort(),
    closeFile,
    wipeData,
  };
}
