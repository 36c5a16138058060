import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FeaturedMapsCard } from './FeaturedMapsCard';
import { MapStyleCard } from './MapStyleCard';
import { OfflineMapsCard } from './OfflineMapsCard';

export function LayersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const footer = (
    <Button
      isFlexible
      icon="download-outline"
      label={t('layers.downloadArea')}
      onPress={() => navigation.navigate('OfflineDownload')}
    />
  );
  return (
    <Screen hasOfflineBar title={t('layers.title')} footer={footer}>
      <MapStyleCard />
      <OfflineMapsCard />
      <FeaturedMapsCard />
    </Screen>
  );
}
