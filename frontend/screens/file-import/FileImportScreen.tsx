import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getImportOutcome } from '../../features/file-import/import-selection';
import type { FileImportState, ImportResult } from '../../features/file-import/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { RootScreenProps } from '../../navigation/types';
import { ImportPreviewCards } from './ImportPreviewCards';
import { ImportProgress } from './ImportProgress';

export function FileImportScreen({ navigation }: RootScreenProps<'FileImport'>) {
  const { t } = useTranslation();
  const { fileImport } = useRuntime();
  const state = useStoreValue(fileImport.store, (wholeState: FileImportState) => wholeState);
  const [pickFile] = useAsyncAction(fileImport.pickFile);

  useEffect(() => navigation.addListener('beforeRemove', fileImport.closeFile), [navigation, fileImport]);

  function showResult({ kind, ids }: Pick<ImportResult, 'kind' | 'ids'>): void {
    const onlyId = ids.length === 1 ? ids[0] : undefined;
    if (kind === 'waypoints') navigation.replace('Waypoints');
    else if (!onlyId) navigation.popTo('Tabs', { screen: kind === 'route' ? 'Routes' : 'Activities' });
    else if (kind === 'route') navigation.replace('RouteDetail', { routeId: onlyId });
    else navigation.replace('ActivityDetail', { activityId: onlyId });
  }

  const [saveSelection] = useAsyncAction(async () => {
    const result = await fileImport.saveSelection();
    if (result && navigation.isFocused()) showResult(result);
  });

  function renderContent() {
    switch (state.step) {
      case 'idle':
        return null;
      case 'preview':
        return (
          <ImportPreviewCards
            {...state}
            onOpenSaved={(id) => showResult({ kind: state.selection.target, ids: [id] })}
          />
        );
      case 'failed':
        return (
          <EmptyState problemIcon="document" title={t('fileImport.failedTitle')} message={state.message}>
            {state.fileName ? <Pill icon="document" label={state.fileName} /> : null}
          </EmptyState>
        );
      default:
        return <ImportProgress {...state} />;
    }
  }

  function renderFooter() {
    switch (state.step) {
      case 'idle':
        return null;
      case 'preview': {
        const { kind, count } = getImportOutcome(state.preview, state.selection);
        const label = count === 0 ? t('common.actions.save') : t(`fileImport.save.${kind}`, { count });
        return <Button isFlexible icon="checkmark" label={label} isDisabled={count === 0} onPress={saveSelection} />;
      }
      case 'failed':
        return <Button isFlexible icon="folder-open" label={t('fileImport.chooseAnotherFile')} onPress={pickFile} />;
      default: {
        const cancelStep = state.step === 'saving' ? fileImport.cancelSaving : navigation.goBack;
        return (
          <Button isFlexible variant="tinted" tone="neutral" label={t('common.actions.cancel')} onPress={cancelStep} />
        );
      }
    }
  }

  return (
    <Screen title={t('fileImport.title')} footer={renderFooter()}>
      {renderContent()}
    </Screen>
  );
}
