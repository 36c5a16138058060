import { clampNumber } from '@tarnway/core/math/number';
import { PACK_ZOOM_LIMITS } from '@tarnway/core/tiles/pack';
import { listZooms } from '@tarnway/core/tiles/tile-range';
import type { ZoomRange } from '@tarnway/core/tiles/types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Flex';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { formatZoomRange } from '../offline-packs/pack-text';
import { Draggable } from './Draggable';

const ZOOMS = listZooms(PACK_ZOOM_LIMITS);
const ENDS = ['minZoom', 'maxZoom'] as const;

/** A thumb may pass the other one, so that two thumbs on one zoom can part in either direction. */
function moveEnd(range: ZoomRange, end: keyof ZoomRange, zoom: number): ZoomRange {
  const moved = { ...range, [end]: clampNumber(Math.round(zoom), PACK_ZOOM_LIMITS.minZoom, PACK_ZOOM_LIMITS.maxZoom) };
  return { minZoom: Math.min(moved.minZoom, moved.maxZoom), maxZoom: Math.max(moved.minZoom, moved.maxZoom) };
}

/** The thumbs can be dragged, and a tap on a zoom moves the nearer thumb there. */
export function ZoomRangeSlider({ range, onChange }: { range: ZoomRange; onChange(range: ZoomRange): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();
  const stepWidth = Math.max(0, width - MIN_TOUCH_SIZE) / (ZOOMS.length - 1);
  const getOffset = (zoom: number) => (zoom - PACK_ZOOM_LIMITS.minZoom) * stepWidth;
  const getNearerEnd = (zoom: number) => (zoom < (range.minZoom + range.maxZoom) / 2 ? 'minZoom' : 'maxZoom');
  return (
    <View>
      <Row justify="space-between">
        <AppText variant="label">{t('offlinePacks.download.zoomRange')}</AppText>
        <AppText variant="label" tone="action">
          {formatZoomRange(range)}
        </AppText>
      </Row>
      <View style={styles.slider} onLayout={handleLayout}>
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              { left: getOffset(range.minZoom), width: (range.maxZoom - range.minZoom) * stepWidth },
            ]}
          />
        </View>
        {ZOOMS.map((zoom) => (
          <Touchable
            key={zoom}
            aria-label={t('offlinePacks.download.zoomStep', { zoom })}
            onPress={() => onChange(moveEnd(range, getNearerEnd(zoom), zoom))}
            style={[styles.target, { left: getOffset(zoom) }]}
          >
            <View style={styles.tick} />
          </Touchable>
        ))}
        {ENDS.map((end) => (
          <Draggable
            key={end}
            role="slider"
            aria-label={t(`offlinePacks.download.${end}`)}
            aria-valuemin={PACK_ZOOM_LIMITS.minZoom}
            aria-valuemax={PACK_ZOOM_LIMITS.maxZoom}
            aria-valuenow={range[end]}
            value={range}
            onDragMove={(start, { x }) => onChange(moveEnd(start, end, start[end] + x / stepWidth))}
            onStep={(direction) => onChange(moveEnd(range, end, range[end] + direction))}
            style={[styles.target, { left: getOffset(range[end]) }]}
          >
            <View style={styles.thumb}>
              <AppText variant="small" weight="bold" tone="action" maxFontSizeMultiplier={1}>
                {range[end]}
              </AppText>
            </View>
          </Draggable>
        ))}
      </View>
      <Row justify="space-between">
        <AppText variant="caption" tone="neutral">
          {t('offlinePacks.download.lowDetail')}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {t('offlinePacks.download.highDetail')}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  slider: {
    height: MIN_TOUCH_SIZE,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.xs,
    justifyContent: 'center',
  },
  track: {
    height: 8,
    marginHorizontal: MIN_TOUCH_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: tones.action.badge,
  },
  fill: { height: 8, backgroundColor: tones.action.main },
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tick: { width: 4, height: 4, borderRadius: radius.pill, backgroundColor: colors.card },
  thumb: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: tones.action.main,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
