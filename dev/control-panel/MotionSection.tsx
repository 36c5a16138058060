import { useStore } from 'zustand';
import { CheckboxControl, LogOutput, NumberControl, PanelSection, SelectControl, type SectionProps } from './controls';

export function MotionSection({ standIns: { motionProvider } }: SectionProps) {
  const { store, usageStore } = motionProvider;
  const state = useStore(store);
  const { isRunning } = useStore(usageStore);
  return (
    <PanelSection title="Motion">
      <SelectControl
        label="Motion hardware (needs a restart)"
        value={state.hardware}
        optionLabels={{ all: 'All sensors', noCompass: 'No compass', none: 'None' }}
        onChange={(hardware) => store.setState({ hardware })}
      />
      <SelectControl
        label="Phone held"
        value={state.posture}
        optionLabels={{ flat: 'Flat', upright: 'Upright' }}
        onChange={(posture) => store.setState({ posture })}
      />
      <NumberControl
        label="Magnetic heading"
        value={state.headingDeg}
        range={{ min: 0, max: 359 }}
        onChange={(headingDeg) => store.setState({ headingDeg })}
      />
      <NumberControl
        label="Pitch"
        value={state.pitchDeg}
        range={{ min: -50, max: 50 }}
        onChange={(pitchDeg) => store.setState({ pitchDeg })}
      />
      <NumberControl
        label="Roll"
        value={state.rollDeg}
        range={{ min: -90, max: 90 }}
        onChange={(rollDeg) => store.setState({ rollDeg })}
      />
      <CheckboxControl
        label="Magnet nearby"
        value={state.isMagnetNearby}
        onChange={(isMagnetNearby) => store.setState({ isMagnetNearby })}
      />
      <LogOutput label="Motion sensors" entries={[isRunning ? 'Sensors running' : 'Sensors stopped']} />
    </PanelSection>
  );
}
