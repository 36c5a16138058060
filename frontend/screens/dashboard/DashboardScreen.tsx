import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Grid } from '../../components/Grid';
import { KeepAwake } from '../../components/KeepAwake';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import type { RootScreenProps } from '../../navigation/types';
import { LocationOffNotice } from '../tools/LocationOffNotice';
import { DashboardTile, LeadingTile } from './DashboardTile';
import { useDashboardTiles } from './useDashboardTiles';

export function DashboardScreen({ navigation }: RootScreenProps<'Dashboard'>) {
  const { t } = useTranslation();
  const { location, sensors } = useRuntime();
  const isFocused = useIsFocused();
  const [isKeepScreenOnEnabled] = useSetting('isKeepScreenOnEnabled');
  const [leadingId, ...otherIds] = useDashboardTiles().ids;
  useFocusEffect(useCallback(() => location.subscribeToFixes('foreground'), [location]));
  useFocusEffect(sensors.acquireConnections);

  const editButton = (
    <Button
      isFlexible
      variant={leadingId ? 'tinted' : 'primary'}
      icon="grid-outline"
      label={t('dashboard.edit')}
      onPress={() => navigation.navigate('DashboardEdit')}
    />
  );
  return (
    <Screen title={t('dashboard.title')} footer={editButton}>
      {isKeepScreenOnEnabled && isFocused && <KeepAwake tag="dashboard" />}
      {leadingId ? (
        <>
          <LocationOffNotice />
          <LeadingTile key={leadingId} id={leadingId} />
          <Grid columnCount={2} gap="md">
            {otherIds.map((id) => (
              <DashboardTile key={id} id={id} />
            ))}
          </Grid>
        </>
      ) : (
        <EmptyState title={t('dashboard.empty.title')} message={t('dashboard.empty.message')} />
      )}
    </Screen>
  );
}
