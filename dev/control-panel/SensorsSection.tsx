import { useStore } from 'zustand';
import { SIMULATED_SENSORS } from '../stand-ins/simulated-sensors';
import { CheckboxControl, PanelSection, SelectControl, type SectionProps } from './controls';

export function SensorsSection({ standIns: { bluetoothClient } }: SectionProps) {
  const { adapterState, outOfRangeIds } = useStore(bluetoothClient.store);

  function setInRange(sensorId: string, isInRange: boolean) {
    const otherIds = outOfRangeIds.filter((id) => id !== sensorId);
    bluetoothClient.store.setState({ outOfRangeIds: isInRange ? otherIds : [...otherIds, sensorId] });
  }

  return (
    <PanelSection title="Sensors">
      <SelectControl
        label="Bluetooth"
        value={adapterState}
        optionLabels={{ on: 'On', off: 'Off', denied: 'Denied', unsupported: 'Unsupported' }}
        onChange={(value) => bluetoothClient.store.setState({ adapterState: value })}
      />
      {Object.values(SIMULATED_SENSORS).map(({ id, name }) => (
        <CheckboxControl
          key={id}
          label={`${name} in range`}
          value={!outOfRangeIds.includes(id)}
          onChange={(isInRange) => setInRange(id, isInRange)}
        />
      ))}
    </PanelSection>
  );
}
