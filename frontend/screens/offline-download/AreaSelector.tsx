import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { packColors } from '../../styles/pack-colors';
import { brandColors, lightTheme } from '../../styles/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { Draggable } from './Draggable';
import { CORNERS, moveCorner, moveSelection, type Corner, type Rectangle } from './selection';

const ACCESSIBILITY_STEP_SIZE = 16;

interface AreaSelectorProps {
  selection: Rectangle;
  limits: Rectangle;
  /** The size of the area on the ground. */
  dimensions: string;
  onChange(selection: Rectangle): void;
}

function CornerHandle({ corner, selection, limits, dimensions, onChange }: AreaSelectorProps & { corner: Corner }) {
  const { t } = useTranslation();

  function stepOutward(direction: number) {
    const distance = direction * ACCESSIBILITY_STEP_SIZE;
    const translation = {
      x: corner.xEdge === 'left' ? -distance : distance,
      y: corner.yEdge === 'top' ? -distance : distance,
    };
    onChange(moveCorner(selection, corner, translation, limits));
  }

  return (
    <Draggable
      role="slider"
      aria-label={t(`offlinePacks.download.corners.${corner.name}`)}
      aria-valuemin={0}
      aria-valuemax={Math.round(limits.right - limits.left)}
      aria-valuenow={Math.round(selection.right - selection.left)}
      aria-valuetext={dimensions}
      value={selection}
      onDragMove={(start, translation) => onChange(moveCorner(start, corner, translation, limits))}
      onStep={stepOutward}
      style={[styles.cornerTarget, { left: selection[corner.xEdge], top: selection[corner.yEdge] }]}
    >
      <View style={styles.corner} />
    </Draggable>
  );
}

/** A rectangle over the map. Touches outside it reach the map. */
export function AreaSelector(props: AreaSelectorProps) {
  const { t } = useTranslation();
  const { selection, limits, dimensions, onChange } = props;
  const { left, top, right, bottom } = selection;
  const height = bottom - top;
  return (
    <>
      <View style={[styles.shade, { top: 0, height: top }]} />
      <View style={[styles.shade, { top, height, width: left }]} />
      <View style={[styles.shade, { top, height, left: right }]} />
      <View style={[styles.shade, { top: bottom, bottom: -radius.sheet }]} />
      <Draggable
        role="img"
        aria-label={t('offlinePacks.download.area', { dimensions })}
        value={selection}
        onDragMove={(start, translation) => onChange(moveSelection(start, translation, limits))}
        style={[styles.frame, { left, top, height, width: right - left }]}
      />
      <View aria-hidden style={[styles.labelAnchor, { top: bottom, left: (left + right) / 2 }]}>
        <AppText variant="caption" weight="semibold" color={brandColors.white} style={styles.label}>
          {dimensions}
        </AppText>
      </View>
      {CORNERS.map((corner) => (
        <CornerHandle key={corner.name} corner={corner} {...props} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: packColors.outsideSelection,
    pointerEvents: 'none',
  },
  frame: {
    position: 'absolute',
    borderWidth: 2.5,
    borderColor: packColors.outline,
    boxShadow: `0 0 0 1.5px ${brandColors.white}`,
  },
  cornerTarget: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: {
    width: 26,
    height: 26,
    borderWidth: 4,
    borderColor: packColors.outline,
    borderRadius: radius.pill,
    backgroundColor: brandColors.white,
    boxShadow: lightTheme.shadows.floating,
  },
  labelAnchor: {
    position: 'absolute',
    width: 200,
    marginLeft: -100,
    marginTop: -13,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: packColors.outline,
  },
});
