import { useState } from 'react';
import { PREVIEW_BACKEND_URL } from '../browser/preview-store';
import { ButtonControl, LogOutput, NumberControl, PanelSection, type SectionProps } from './controls';

export function BackendSection({ loadRuntime }: SectionProps) {
  const [durationS, setDurationS] = useState(120);
  const [messages, setMessages] = useState<string[]>([]);

  async function advanceServerClock() {
    const response = await fetch(`${PREVIEW_BACKEND_URL}/dev/clock`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ durationS }),
    });
    setMessages([await response.text()]);
  }

  async function openFollowerPage() {
    const { session } = (await loadRuntime()).liveShare.store.getState();
    if (session) open(session.link);
    else setMessages(['Start sharing in the app first']);
  }

  return (
    <PanelSection title="Backend">
      <NumberControl label="Server seconds" value={durationS} onChange={setDurationS} />
      <ButtonControl label="Advance the server's clock" onClick={advanceServerClock} />
      <ButtonControl label="Open the follower page" onClick={openFollowerPage} />
      <LogOutput label="Backend log" entries={messages} />
    </PanelSection>
  );
}
