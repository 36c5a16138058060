import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { LiveSession } from '../../features/live-share/live-share-state';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { LinkCard } from './LinkCard';
import { SessionCard } from './SessionCard';
import { SessionNotices } from './SessionNotices';
import { useSharingStatus } from './useSharingStatus';

export function SessionView({ session, onStop }: { session: LiveSession; onStop(): void }) {
  const { t } = useTranslation();
  const { systemLauncher } = useRuntime().services;
  const status = useSharingStatus(session);
  const stopLabel = t(useIsNarrowScreen() ? 'liveShare.stopShort' : 'liveShare.stop');
  const [sendLink] = useAsyncAction(() =>
    systemLauncher.shareText(t('liveShare.shareMessage', { link: session.link })),
  );
  return (
    <Screen
      title={t('liveShare.title')}
      footer={
        <>
          <Button isFlexible variant="tinted" tone="danger" icon="stop" label={stopLabel} onPress={onStop} />
          <Button isFlexible icon="share-outline" label={t('liveShare.sendLink')} onPress={sendLink} />
        </>
      }
    >
      <SessionNotices session={session} status={status} />
      <SessionCard session={session} status={status} />
      <LinkCard link={session.link} />
    </Screen>
  );
}
