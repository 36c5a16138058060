import { Icon } from '@tarnway/frontend/components/Icon';
import { formatClockTime } from '@tarnway/frontend/i18n/formatter';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { StandIns } from '../stand-ins/stand-ins';
import { previewStore, SCREEN_SIZES } from './preview-store';

function SimulatedStatusBar({ standIns, height }: { standIns: StandIns; height: number }) {
  const time = useStore(standIns.clock.store, (state) => formatClockTime(state.nowMs));
  const isOffline = useStore(standIns.connectivityMonitor.store, (state) => state.mode === 'offline');
  return (
    <div aria-hidden className="status-bar" style={{ height }}>
      <span>{time}</span>
      <span>
        <Icon name={isOffline ? 'airplane' : 'cellular'} size={14} color="inherit" />
        <Icon name="battery-full" size={18} color="inherit" />
      </span>
    </div>
  );
}

function LockScreen({ standIns: { clock, notifier } }: { standIns: StandIns }) {
  const time = useStore(clock.store, (state) => formatClockTime(state.nowMs));
  const notification = useStore(notifier.store, (state) => state.shown.at(-1));
  return (
    <div className="screen-off">
      <time>{time}</time>
      <span>Screen off</span>
      {notification && <p>{`Tarnway\n${notification.title}\n${notification.body}`}</p>}
    </div>
  );
}

export function PhoneFrame({ standIns, children }: { standIns: StandIns; children: ReactNode }) {
  const { width, height, topInset, bottomInset } = SCREEN_SIZES[useStore(previewStore, (state) => state.screenSize)];
  const isForeground = useStore(standIns.appLifecycle.store, (state) => state.isForeground);
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = useMemo(() => ({ top: topInset, bottom: bottomInset, left: 0, right: 0 }), [topInset, bottomInset]);
  return (
    <main aria-label="Phone" className="phone" style={{ width, height, borderRadius: bottomInset > 0 ? 44 : 12 }}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <SimulatedStatusBar standIns={standIns} height={topInset} />
      {bottomInset > 0 && <div className="home-indicator" />}
      {!isForeground && <LockScreen standIns={standIns} />}
    </main>
  );
}
