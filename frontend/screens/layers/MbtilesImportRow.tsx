import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RoundButton } from '../../components/RoundButton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { toPercent } from '../offline-packs/pack-text';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function MbtilesImportRow() {
  const { t } = useTranslation();
  const { offlinePacks, services, toasts } = useRuntime();
  const { store, importFile, cancelImport } = offlinePacks.mbtilesImport;
  const progress = useStoreValue(store, (state) => state.progress);
  const [pickAndImport] = useAsyncAction(async () => {
    const file = await services.filePicker.pickFile();
    const pack = file && (await importFile(file));
    if (pack) toasts.showToast({ message: t('offlinePacks.toasts.done', { name: pack.name }) });
  });

  if (!progress)
    return (
      <ListRow
        icon="folder-open-outline"
        tone="route"
        title={t('offlinePacks.import.action')}
        onPress={pickAndImport}
      />
    );
  const { fileName, fraction } = progress;
  const name = fileName || t('offlinePacks.import.defaultName');
  return (
    <ListRow
      icon="arrow-down"
      title={name}
      subtitle={t('offlinePacks.import.progress', { percent: toPercent(fraction) })}
      accessory={
        <RoundButton
          size="small"
          variant="plain"
          icon="close"
          label={t('offlinePacks.actions.cancel', { name })}
          onPress={() => void cancelImport()}
        />
      }
    >
      <ProgressBar fraction={fraction} label={t('offlinePacks.import.progressLabel', { name })} />
    </ListRow>
  );
}
