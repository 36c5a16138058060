import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { BluetoothProblem } from './BluetoothProblem';
import { PairedSensorCard } from './PairedSensorCard';
import { ScanCard } from './ScanCard';
import { groupSensorsByType } from './sensor-appearance';
import { WheelSizeCard } from './WheelSizeCard';

function ScanButton() {
  const { t } = useTranslation();
  const { sensors, services } = useRuntime();
  const { phase, bluetoothState } = useStoreValue(sensors.scanner.store, (state) => state);
  const [startScan] = useAsyncAction(sensors.scanner.startScan);
  const [stopScan] = useAsyncAction(sensors.scanner.stopScan);
  const [openSettings] = useAsyncAction(services.systemLauncher.openAppSettings);
  if (bluetoothState === 'denied') {
    return <Button isFlexible icon="settings" label={t('common.actions.openSettings')} onPress={openSettings} />;
  }
  if (phase === 'scanning' && bluetoothState !== 'off') {
    return <Button isFlexible variant="tinted" label={t('sensors.stopScan')} onPress={stopScan} />;
  }
  return <Button isFlexible icon="bluetooth" label={t('sensors.startScan')} onPress={startScan} />;
}

export function SensorsScreen() {
  const { t } = useTranslation();
  const { sensors, deviceStore, toasts } = useRuntime();
  const pairedSensors = useStoreValue(sensors.store, (state) => state.pairedSensors);
  const { phase, bluetoothState } = useStoreValue(sensors.scanner.store, (state) => state);
  const isForeground = useStore(deviceStore, (state) => state.isForeground);
  const hasProblem = bluetoothState !== 'on' && bluetoothState !== 'unknown';

  useEffect(() => (isForeground ? sensors.acquireConnections() : undefined), [sensors, isForeground]);
  useEffect(() => {
    // The first scan waits for a tap, because it shows the system's permission prompt.
    if (sensors.store.getState().pairedSensors.length > 0) sensors.scanner.startScan().catch(toasts.showError);
    return () => void sensors.scanner.resetScan();
  }, [sensors, toasts]);

  return (
    <Screen title={t('sensors.title')} footer={bluetoothState !== 'unsupported' && <ScanButton />}>
      {hasProblem && <BluetoothProblem state={bluetoothState} isCompact={pairedSensors.length > 0} />}
      {phase === 'idle' && pairedSensors.length === 0 && (
        <EmptyState title={t('sensors.empty.title')} message={t('sensors.empty.message')} />
      )}
      {groupSensorsByType(pairedSensors).map((sensor) => (
        <PairedSensorCard key={sensor.id} sensor={sensor} />
      ))}
      {pairedSensors.some((sensor) => sensor.type !== 'hr') && <WheelSizeCard />}
      {!hasProblem && <ScanCard />}
    </Screen>
  );
}
