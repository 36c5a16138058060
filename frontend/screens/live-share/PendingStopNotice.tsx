import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';

export function PendingStopNotice() {
  const { t } = useTranslation();
  const isRetrying = useStoreValue(
    useRuntime().liveShare.deletionStore,
    ({ deletions, isFirstAttempt }) => deletions.length > 0 && !isFirstAttempt,
  );
  if (!isRetrying) return null;
  return (
    <Notice
      icon="eye"
      tone="premium"
      title={t('liveShare.pendingStop.title')}
      message={t('liveShare.pendingStop.message')}
    />
  );
}
