import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { EmptyState } from '../../components/EmptyState';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { DiscoveredSensor } from '../../features/sensors/sensor-scanner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { groupSensorsByType, SENSOR_APPEARANCES } from './sensor-appearance';

const MIN_STRONG_RSSI_DBM = -75;

function DiscoveredSensorRow({ sensor }: { sensor: DiscoveredSensor }) {
  const { t } = useTranslation();
  const { sensors } = useRuntime();
  const [pairSensor] = useAsyncAction(() => sensors.pairSensor(sensor));
  const type = t(`sensors.types.${sensor.type}`);
  const isStrong = sensor.rssiDbm !== null && sensor.rssiDbm >= MIN_STRONG_RSSI_DBM;
  return (
    <ListRow
      {...SENSOR_APPEARANCES[sensor.type]}
      title={sensor.name}
      subtitle={t(isStrong ? 'sensors.strongSignal' : 'sensors.weakSignal', { type })}
      accessory={
        <Button
          size="small"
          label={t('sensors.pair')}
          accessibilityLabel={t('sensors.pairSensor', { name: sensor.name })}
          onPress={pairSensor}
        />
      }
    />
  );
}

export function ScanCard() {
  const { t } = useTranslation();
  const { sensors } = useRuntime();
  const { phase, discoveredSensors } = useStoreValue(sensors.scanner.store, (state) => state);
  const pairedIds = useStoreValue(sensors.store, (state) => state.pairedSensors.map((sensor) => sensor.id));
  if (phase === 'idle') return null;

  const unpairedSensors = groupSensorsByType(discoveredSensors).filter((sensor) => !pairedIds.includes(sensor.id));
  const finishedState = unpairedSensors.length > 0 ? 'found' : 'nothingFound';
  const state = phase === 'finished' ? finishedState : phase;
  const title = t(`sensors.scan.${state}.title`);
  const subtitle = t(`sensors.scan.${state}.subtitle`);
  const isScreenEmpty = state !== 'scanning' && pairedIds.length === 0 && unpairedSensors.length === 0;
  if (isScreenEmpty) return <EmptyState problemIcon="bluetooth" title={title} message={subtitle} />;
  return (
    <Card>
      <CardHeading
        icon={state === 'failed' ? 'alert' : 'bluetooth'}
        tone={state === 'failed' ? 'danger' : 'action'}
        title={title}
        subtitle={subtitle}
        accessory={state === 'scanning' && <ActivityIndicator aria-hidden size={24} />}
      />
      {unpairedSensors.length > 0 && (
        <InsetList>
          {unpairedSensors.map((sensor) => (
            <DiscoveredSensorRow key={sensor.id} sensor={sensor} />
          ))}
        </InsetList>
      )}
    </Card>
  );
}
