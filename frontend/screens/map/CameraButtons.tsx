import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import { RoundButton } from '../../components/RoundButton';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import { MIN_TOUCH_SIZE, radius } from '../../styles/tokens';

/** A needle that points north on the turned map. */
function NorthButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const headingDeg = useStoreValue(useRuntime().mapViewport.store, (state) => state.headingDeg);
  return (
    <Touchable aria-label={t('map.enableNorthUp')} onPress={onPress} style={useStyles().northButton}>
      <Svg aria-hidden width={32} height={32} viewBox="-16 -16 32 32">
        <G transform={`rotate(${-headingDeg})`} strokeWidth={1.5} strokeLinejoin="round">
          <Path d="M0 13 5 0H-5Z" fill="none" stroke={tones.neutral.main} />
          <Path d="M0-13 5 0H-5Z" fill={tones.record.main} stroke={tones.record.main} />
        </G>
      </Svg>
    </Touchable>
  );
}

/** Recenters the map, and switches between north-up and course-up. */
export function CameraButtons() {
  const { t } = useTranslation();
  const { location, mapViewport } = useRuntime();
  const [orientation, setOrientation] = useSetting('mapOrientation');
  const isFollowing = useStoreValue(mapViewport.store, (state) => state.isFollowing);
  const hasPosition = useStoreValue(
    location.store,
    (state) => state.fix !== null && state.availability === 'available',
  );
  const isCentered = isFollowing && hasPosition;
  const [recenter] = useAsyncAction(async () => {
    mapViewport.setFollowing(true);
    await location.requestPermission();
  });
  return (
    <>
      {orientation === 'courseUp' && <NorthButton onPress={() => setOrientation('northUp')} />}
      {!isCentered && (
        <RoundButton variant="floating" tone="action" icon="locate" label={t('map.recenter')} onPress={recenter} />
      )}
      {isCentered && orientation === 'northUp' && (
        <RoundButton
          variant="floating"
          tone="action"
          icon="navigate"
          label={t('map.enableCourseUp')}
          onPress={() => setOrientation('courseUp')}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  northButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
