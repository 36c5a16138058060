import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRuntime } from '../../contexts/RuntimeContext';
import { isEndingSoon, type LiveSession } from '../../features/live-share/live-share-state';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNowMs } from '../../hooks/useNowMs';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatTimeLeft } from './format-time-left';
import { STATUS_APPEARANCES, useSharingStatus } from './useSharingStatus';

function SessionBadge({ session }: { session: LiveSession }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nowMs = useNowMs();
  const status = useSharingStatus(session);
  const endLabel = t('liveShare.endWarning.title', { timeSpan: formatTimeLeft(session, nowMs) });
  const content = isEndingSoon(session, nowMs)
    ? ({ icon: 'hourglass', tone: 'premium', label: endLabel } as const)
    : { ...STATUS_APPEARANCES[status], label: t(`liveShare.badge.${status}`) };
  return <Button size="small" variant="floating" {...content} onPress={() => navigation.navigate('LiveShare')} />;
}

/** The sign on the map while a session exists. It opens Live share. */
export function LiveShareBadge() {
  const session = useStoreValue(useRuntime().liveShare.store, (state) => state.session);
  return session && <SessionBadge session={session} />;
}
