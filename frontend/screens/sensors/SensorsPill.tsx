import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatQuantity } from '../../i18n/formatter';

/** Summarizes the sensors in use. Renders nothing if none is connected or lost. */
export function SensorsPill() {
  const { t } = useTranslation();
  const { hr, connectedCount, isReconnecting } = useStoreValue(useRuntime().sensors.store, (state) => {
    const statuses = Object.values(state.statusBySensorId);
    return {
      hr: state.values.hr,
      connectedCount: statuses.filter((status) => status === 'connected').length,
      isReconnecting: statuses.includes('reconnecting'),
    };
  });
  if (isReconnecting) return <Pill icon="bluetooth" tone="premium" label={t('sensors.statuses.reconnecting')} />;
  if (connectedCount === 0) return null;
  if (connectedCount === 1 && hr !== null) {
    return <Pill icon="heart" tone="danger" label={formatQuantity(hr, t('common.units.bpm')).text} />;
  }
  return <Pill icon="bluetooth" tone="action" label={t('sensors.connectedCount', { count: connectedCount })} />;
}
