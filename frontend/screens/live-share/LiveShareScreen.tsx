import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SessionView } from './SessionView';
import { StartView } from './StartView';
import { StopDialog } from './StopDialog';

function UnavailableView() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = (
    <Button
      isFlexible
      icon="map-outline"
      label={t('liveShare.unavailable.action')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
    />
  );
  return (
    <Screen title={t('liveShare.title')} footer={footer}>
      <EmptyState
        problemIcon="server-outline"
        title={t('liveShare.unavailable.title')}
        message={t('liveShare.unavailable.message')}
      />
    </Screen>
  );
}

export function LiveShareScreen() {
  const { liveShare, services } = useRuntime();
  const session = useStoreValue(liveShare.store, (state) => state.session);
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false);
  if (services.configuration.backendUrl === null && !session) return <UnavailableView />;
  return (
    <>
      {session ? <SessionView session={session} onStop={() => setIsStopDialogOpen(true)} /> : <StartView />}
      <StopDialog isOpen={isStopDialogOpen} onClose={() => setIsStopDialogOpen(false)} />
    </>
  );
}
