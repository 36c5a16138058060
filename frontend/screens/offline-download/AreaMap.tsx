import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM } from '@tarnway/core/map/camera';
import { clampNumber } from '@tarnway/core/math/number';
import { measureBox } from '@tarnway/core/tiles/bounds';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Flex';
import { AppMap } from '../../components/map/AppMap';
import { RoundButton } from '../../components/RoundButton';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { MapViewHandle } from '../../services/map-view';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { InlineNote, type InlineNoteProps } from '../layers/InlineNote';
import { AreaSelector } from './AreaSelector';
import type { AreaSelection } from './useAreaSelection';

interface AreaMapProps extends AreaSelection {
  sourceId: string;
  /** Floats over the map, because a note in the panel would resize the map and thereby change the area. */
  note: InlineNoteProps | null;
}

export function AreaMap({ area, camera, selection, limits, isMeasured, sourceId, note, ...handlers }: AreaMapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const mapRef = useRef<MapViewHandle>(null);
  const { widthM, heightM } = measureBox(area.bbox);
  const width = formatDistance(widthM);
  const height = formatDistance(heightM);
  const dimensions = t('offlinePacks.download.dimensions', {
    width: width.unit === height.unit ? width.value : width.text,
    height: height.text,
  });

  function changeZoom(step: number) {
    mapRef.current?.moveCamera({ zoom: clampNumber(camera.zoom + step, MIN_CAMERA_ZOOM, MAX_CAMERA_ZOOM) });
  }

  return (
    <View style={styles.map} onLayout={handlers.handleLayout}>
      <AppMap
        ref={mapRef}
        isFullScreen
        hasPosition
        initialCamera={camera}
        sourceId={sourceId}
        onViewportChange={handlers.setCamera}
      >
        {isMeasured && (
          <AreaSelector
            selection={selection}
            limits={limits}
            dimensions={dimensions}
            onChange={handlers.setSelection}
          />
        )}
        <Row align="flex-start" style={[styles.topBar, { top: insets.top + spacing.sm }]}>
          <RoundButton
            variant="floating"
            icon="arrow-back"
            label={t('common.actions.back')}
            onPress={navigation.goBack}
          />
          <Column isFlexible justify="center" style={styles.message}>
            {note ? (
              <InlineNote {...note} />
            ) : (
              <AppText variant={isNarrow ? 'caption' : 'small'} weight="semibold" align="center">
                {t('offlinePacks.download.instruction')}
              </AppText>
            )}
          </Column>
        </Row>
        <Column
          gap="sm"
          justify="center"
          style={[styles.zoomButtons, { top: limits.top, height: Math.max(0, limits.bottom - limits.top) }]}
        >
          <RoundButton
            size="small"
            variant="floating"
            icon="add"
            label={t('offlinePacks.download.zoomIn')}
            onPress={() => changeZoom(1)}
          />
          <RoundButton
            size="small"
            variant="floating"
            icon="remove"
            label={t('offlinePacks.download.zoomOut')}
            onPress={() => changeZoom(-1)}
          />
        </Column>
      </AppMap>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  map: { flex: 1, minHeight: '50%' },
  topBar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  message: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  zoomButtons: { position: 'absolute', right: spacing.md, pointerEvents: 'box-none' },
}));
