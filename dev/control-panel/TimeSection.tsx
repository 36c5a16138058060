import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { FakeClock } from '../stand-ins/fake-clock';
import { ButtonControl, NumberControl, PanelSection, SelectControl, type SectionProps } from './controls';

const SPEED_LABELS: Record<string, string> = { 0: 'Stopped', 1: 'Real time', 5: '5x', 20: '20x', 60: '60x' };

/** Advances `clock` by `speedFactor` seconds per real second, or as fast as the app processes the steps. */
function startClock(clock: FakeClock, speedFactor: number): () => void {
  let isAdvancing = false;

  async function advanceOneSecond() {
    if (isAdvancing) return;
    isAdvancing = true;
    await clock.advanceSeconds(1).finally(() => (isAdvancing = false));
  }

  clock.store.setState({ nowMs: Math.max(clock.getNowMs(), Date.now()) });
  const timer = setInterval(() => void advanceOneSecond(), 1000 / speedFactor);
  return () => clearInterval(timer);
}

export function TimeSection({ standIns: { clock } }: SectionProps) {
  const speedFactor = useStore(clock.store, (state) => state.speedFactor);
  const [durationS, setDurationS] = useState(60);

  useEffect(() => (speedFactor > 0 ? startClock(clock, speedFactor) : undefined), [clock, speedFactor]);

  return (
    <PanelSection title="Time">
      <SelectControl
        label="Speed-up"
        value={String(speedFactor)}
        optionLabels={SPEED_LABELS}
        onChange={(value) => clock.store.setState({ speedFactor: Number(value) })}
      />
      <NumberControl label="Seconds to advance" value={durationS} onChange={setDurationS} />
      <ButtonControl label="Advance time" onClick={() => clock.advanceSeconds(durationS)} />
    </PanelSection>
  );
}
