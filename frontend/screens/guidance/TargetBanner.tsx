import type { GuidanceTarget } from '@tarnway/core/route/route-follower';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { describeTarget } from '../../features/guidance/alert-text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import { bannerColors } from '../../styles/guidance-colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/tokens';
import { useGuidanceState } from './useGuidanceState';

function MuteButton({ bannerColor }: { bannerColor: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMuted = useGuidanceState((state) => state.isMuted);
  const [setMuted] = useAsyncAction(useRuntime().guidance.setOffRouteMuted);
  return (
    <Touchable
      aria-label={t(isMuted ? 'guidance.unmute' : 'guidance.mute')}
      onPress={() => setMuted(!isMuted)}
      style={[styles.disc, !isMuted && styles.translucentDisc]}
    >
      <Icon
        name={isMuted ? 'volume-mute' : 'volume-mute-outline'}
        color={isMuted ? bannerColor : bannerColors.foreground}
      />
    </Touchable>
  );
}

/** The distance and direction to the route. The arrow turns with the map. */
export function TargetBanner({ target }: { target: GuidanceTarget }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [units] = useSetting('units');
  const isNarrowScreen = useIsNarrowScreen();
  const { isOffRoute, isMuted } = useGuidanceState((state) => ({
    isOffRoute: state.isOffRoute,
    isMuted: state.isMuted,
  }));
  const mapHeadingDeg = useStoreValue(useRuntime().mapViewport.store, (state) => state.headingDeg);
  const { title, body } = describeTarget(target, units);
  const isAlarm = target.reason === 'rejoin';
  const bannerColor = isAlarm ? bannerColors.alarm : bannerColors.information;
  return (
    <Row
      role="alert"
      gap="md"
      style={[styles.banner, isNarrowScreen && styles.narrowBanner, { backgroundColor: bannerColor }]}
    >
      <View style={[styles.disc, !isNarrowScreen && styles.largeDisc]}>
        <View style={{ transform: [{ rotate: `${Math.round(target.bearingDeg - mapHeadingDeg)}deg` }] }}>
          <Icon name="arrow-up" size={32} color={bannerColor} />
        </View>
      </View>
      <Column isFlexible>
        <AppText variant={isAlarm && !isNarrowScreen ? 'title' : 'heading'} color={bannerColors.foreground}>
          {title}
        </AppText>
        <AppText variant={isNarrowScreen && !isAlarm ? 'caption' : 'small'} color={bannerColors.foreground}>
          {isMuted ? t('guidance.mutedBody', { body }) : body}
        </AppText>
      </Column>
      {isOffRoute && target.reason !== 'join' && <MuteButton bannerColor={bannerColor} />}
    </Row>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  banner: { padding: spacing.md, borderRadius: radius.card, boxShadow: shadows.floating },
  narrowBanner: { gap: spacing.sm, padding: spacing.sm },
  disc: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: bannerColors.foreground,
  },
  largeDisc: { width: 56, height: 56 },
  translucentDisc: { backgroundColor: bannerColors.button },
}));
