import { useState } from 'react';
import { showScreen } from '../browser/navigation-ref';
import { loadSampleData } from '../sample-day/load-sample-data';
import { playSampleDay, type PlaybackProgress } from '../sample-day/play-sample-day';
import { ButtonControl, PanelSection, type SectionProps } from './controls';

const MESSAGES = {
  initial: 'New here? Watch a whole outing in about a minute, or tap Record on the phone to start walking.',
  played: 'Your turn. Scroll the charts, open the 3D view, or record a walk and kill the app under Phone.',
  loaded: 'Added sample activities, routes and an offline map.',
};

export function SampleSection({ standIns, loadRuntime }: SectionProps) {
  const [message, setMessage] = useState(MESSAGES.initial);
  const [playback, setPlayback] = useState<(PlaybackProgress & { abortController: AbortController }) | null>(null);
  const showError = (error: Error) => setMessage(error.message);

  async function playDay() {
    const abortController = new AbortController();
    const context = { runtime: await loadRuntime(), standIns, showScreen, signal: abortController.signal };
    const showProgress = (progress: PlaybackProgress) => setPlayback({ ...progress, abortController });
    await playSampleDay(context, showProgress).finally(() => setPlayback(null));
    setMessage(context.signal.aborted ? MESSAGES.initial : MESSAGES.played);
  }

  async function loadData() {
    await loadSampleData(await loadRuntime());
    showScreen('Tabs', { screen: 'Activities' });
    setMessage(MESSAGES.loaded);
  }

  async function wipeData() {
    await (await loadRuntime()).userData.wipeData();
    setMessage(MESSAGES.initial);
  }

  return (
    <PanelSection title="Samples">
      <p role="status" aria-label="Sample status" className="sample-status">
        {playback ? `${playback.stepNumber} of ${playback.stepCount}. ${playback.caption}` : message}
      </p>
      {playback && <progress aria-label="Sample day" value={playback.stepNumber} max={playback.stepCount} />}
      <ButtonControl label="Play a sample day" onClick={() => playDay().catch(showError)} />
      {playback && <ButtonControl label="Stop and take over" onClick={() => playback.abortController.abort()} />}
      {!playback && <ButtonControl label="Load sample data" onClick={() => loadData().catch(showError)} />}
      {!playback && <ButtonControl label="Wipe app data" onClick={() => wipeData().catch(showError)} />}
    </PanelSection>
  );
}
