import { ALERT_SOUNDS } from '@tarnway/frontend/assets/sounds/alert-sounds';
import type { AlertSignal } from '@tarnway/frontend/services/alert-player';
import { Asset } from 'expo-asset';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { CheckboxControl, LogOutput, PanelSection, type SectionProps } from './controls';

function formatSignal({ type, hasSound, hasVibration }: AlertSignal): string {
  return [type, hasSound && 'sound', hasVibration && 'vibration'].filter(Boolean).join(', ');
}

function playInBrowser({ type, hasSound }: AlertSignal): void {
  if (!hasSound) return;
  // A browser refuses to play until the page has been clicked.
  new Audio(Asset.fromModule(ALERT_SOUNDS[type]).uri).play().catch(() => undefined);
}

export function AlertsSection({ standIns: { alertPlayer, notifier } }: SectionProps) {
  const { signals, spokenTexts } = useStore(alertPlayer.store);
  const { isPermissionGranted, shown } = useStore(notifier.store);

  useEffect(
    () =>
      alertPlayer.store.subscribe((log, previousLog) => {
        log.signals.slice(previousLog.signals.length).forEach(playInBrowser);
        for (const text of log.spokenTexts.slice(previousLog.spokenTexts.length)) {
          speechSynthesis.speak(new SpeechSynthesisUtterance(text));
        }
      }),
    [alertPlayer],
  );

  return (
    <PanelSection title="Alerts">
      <CheckboxControl
        label="Notifications allowed"
        value={isPermissionGranted}
        onChange={(isGranted) => notifier.store.setState({ isPermissionGranted: isGranted })}
      />
      <LogOutput label="Alert log" entries={signals.map(formatSignal)} />
      <LogOutput label="Speech log" entries={spokenTexts} />
      <LogOutput label="Notifications" entries={shown.map(({ title, body }) => `${title}: ${body}`)} />
    </PanelSection>
  );
}
