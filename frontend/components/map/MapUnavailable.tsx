import type { MapSize } from '@tarnway/core/map/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { mapChromeColors } from '../../styles/map-chrome-colors';
import { mapColors } from '../../styles/theme';
import { AppText } from '../AppText';
import { Column } from '../Flex';
import { Icon } from '../Icon';
import { MapGrid } from './MapGrid';

/** Replaces the map in an Android build without a Google Maps API key, where creating the map crashes. */
export function MapUnavailable({ size }: { size: MapSize }) {
  const { t } = useTranslation();
  return (
    <Column isFlexible align="center" justify="center">
      <MapGrid {...size} />
      <Column gap="xs" align="center" style={styles.message}>
        <Icon name="map-outline" size={32} color={mapColors.position} />
        <AppText variant="label" align="center" color={mapChromeColors.text}>
          {t('map.unavailable.title')}
        </AppText>
        <AppText variant="small" align="center" color={mapChromeColors.text}>
          {t('map.unavailable.message')}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ message: { width: '60%' } });
