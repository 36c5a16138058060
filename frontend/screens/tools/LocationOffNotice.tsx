import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Renders nothing while location is usable. */
export function LocationOffNotice() {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const isAvailable = useStoreValue(location.store, (state) => state.availability === 'available');
  const [requestPermission] = useAsyncAction(location.requestPermission);
  if (isAvailable) return null;
  return (
    <Notice
      icon="location"
      tone="premium"
      title={t('tools.locationOff.title')}
      message={t('tools.locationOff.message')}
      actions={[{ label: t('tools.locationOff.action'), onPress: requestPermission }]}
    />
  );
}
