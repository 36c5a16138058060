import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Offers to turn GPS off during a pause, and says so once it is off. */
export function OvernightRow() {
  const { t } = useTranslation();
  const { recording } = useRuntime();
  const isOff = useStoreValue(recording.store, (state) => state.pauseMonitor === 'off');
  return (
    <InsetList>
      {isOff ? (
        <ListRow
          icon="moon"
          tone="route"
          title={t('recording.overnight.offTitle')}
          subtitle={t('recording.overnight.offMessage')}
        />
      ) : (
        <ListRow
          title={t('recording.overnight.title')}
          subtitle={t('recording.overnight.message')}
          accessory={
            <Button
              size="small"
              variant="outlined"
              label={t('recording.overnight.action')}
              onPress={recording.stopPauseMonitor}
            />
          }
        />
      )}
    </InsetList>
  );
}
