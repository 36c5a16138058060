import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { readFixFile } from '../gps/read-fix-file';
import type { FakeLocationProvider } from '../stand-ins/fake-location-provider';
import { MAIN_TRAIL, SAMPLE_TRAILS } from '../terrain/sample-trails';
import {
  ButtonControl,
  CheckboxControl,
  FileControl,
  LogOutput,
  NumberControl,
  PanelSection,
  SelectControl,
  type SectionProps,
} from './controls';

const TRAIL_LABELS = Object.fromEntries(SAMPLE_TRAILS.map(({ id, name }) => [id, name]));
const MOVEMENT_LABELS = {
  still: 'Standing still',
  bearing: 'Walking straight',
  line: 'Walking a line',
  replay: 'Replaying a file',
};

function MovementControls({ standIns: { locationProvider: gps }, loadRuntime }: SectionProps) {
  const [trail, setTrail] = useState(MAIN_TRAIL);
  const [bearingDeg, setBearingDeg] = useState(0);
  const [errorText, setErrorText] = useState<string | null>(null);
  const movement = useStore(gps.store, (state) => state.movement);

  async function walkStoredRoute() {
    const { guidance, routes } = await loadRuntime();
    const routeId = guidance.store.getState().routeId ?? (await routes.listRoutes())[0]?.id;
    const route = routeId ? await routes.readRoute(routeId) : null;
    setErrorText(route ? null : 'The app has no route');
    if (route) gps.walkLine(route.geometry);
  }

  async function replayFile(file: File) {
    try {
      gps.replayFixes((await readFixFile(file.name, new Uint8Array(await file.arrayBuffer()))).flat());
      setErrorText(null);
    } catch (error) {
      setErrorText(String(error));
    }
  }

  return (
    <>
      <SelectControl
        label="Sample trail"
        value={trail.id}
        optionLabels={TRAIL_LABELS}
        onChange={(trailId) => setTrail(SAMPLE_TRAILS.find(({ id }) => id === trailId) ?? MAIN_TRAIL)}
      />
      <ButtonControl label="Walk the sample trail" onClick={() => gps.walkLine(trail.geometry)} />
      <ButtonControl label="Walk the followed or newest route" onClick={walkStoredRoute} />
      <NumberControl label="Walking bearing (°)" value={bearingDeg} onChange={setBearingDeg} />
      <ButtonControl label="Walk straight" onClick={() => gps.walkBearing(bearingDeg)} />
      <ButtonControl label="Stand still" onClick={gps.standStill} />
      <ButtonControl label="Walk on" onClick={gps.continueWalking} />
      <FileControl label="Replay a track or CSV file" onSelect={replayFile} />
      <LogOutput label="Movement" entries={[MOVEMENT_LABELS[movement], ...(errorText ? [errorText] : [])]} />
    </>
  );
}

function ReceiverControls({ gps: { store } }: { gps: FakeLocationProvider }) {
  const state = useStore(
    store,
    useShallow(({ speedMps, offsetM, signal, hasNoise }) => ({ speedMps, offsetM, signal, hasNoise })),
  );
  return (
    <>
      <NumberControl
        label="Walking speed (m/s)"
        value={Number(state.speedMps.toFixed(2))}
        onChange={(speedMps) => store.setState({ speedMps: Math.abs(speedMps) })}
      />
      <NumberControl
        label="Offset to the right (m)"
        value={state.offsetM}
        onChange={(offsetM) => store.setState({ offsetM })}
      />
      <SelectControl
        label="GPS signal"
        value={state.signal}
        optionLabels={{ good: 'Good', weak: 'Weak', lost: 'Lost' }}
        onChange={(signal) => store.setState({ signal })}
      />
      <CheckboxControl label="GPS noise" value={state.hasNoise} onChange={(hasNoise) => store.setState({ hasNoise })} />
    </>
  );
}

function PermissionControls({ gps: { systemStore, changeSystemSettings } }: { gps: FakeLocationProvider }) {
  const { request, ...state } = useStore(systemStore);
  return (
    <>
      <SelectControl
        label="Location permission"
        value={state.permission}
        optionLabels={{ precise: 'Precise', approximate: 'Approximate', denied: 'Denied', undetermined: 'Not asked' }}
        onChange={(permission) => changeSystemSettings({ permission })}
      />
      <SelectControl
        label="Answer to the location prompt"
        value={state.promptAnswer}
        optionLabels={{ precise: 'Allow', approximate: 'Allow approximate', denied: 'Deny' }}
        onChange={(promptAnswer) => systemStore.setState({ promptAnswer })}
      />
      <CheckboxControl
        label="Background location"
        value={state.isBackgroundGranted}
        onChange={(isBackgroundGranted) => changeSystemSettings({ isBackgroundGranted })}
      />
      <CheckboxControl
        label="Location services"
        value={state.isServiceEnabled}
        onChange={(isServiceEnabled) => changeSystemSettings({ isServiceEnabled })}
      />
      <LogOutput
        label="Location request"
        entries={[`Updates: ${request?.mode ?? 'off'}${request?.isBatterySaverEnabled ? ', battery saver' : ''}`]}
      />
    </>
  );
}

export function GpsSection(props: SectionProps) {
  const gps = props.standIns.locationProvider;
  return (
    <PanelSection title="GPS">
      <MovementControls {...props} />
      <ReceiverControls gps={gps} />
      <PermissionControls gps={gps} />
    </PanelSection>
  );
}
