import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBar } from '../../components/OfflineBar';
import { RoundButton } from '../../components/RoundButton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/tokens';
import { GuidanceBanners } from '../guidance/GuidanceBanners';
import { LiveShareBadge } from '../live-share/LiveShareBadge';
import { RecordingBanners } from '../recording/RecordingBanners';
import { LapseNotice } from '../subscription/LapseNotice';
import { CameraButtons } from './CameraButtons';
import { SearchBar } from './SearchBar';

const SHORTCUTS = [
  { screen: 'Layers', icon: 'layers-outline', labelKey: 'map.layers' },
  { screen: 'Tools', icon: 'compass-outline', labelKey: 'map.tools' },
  { screen: 'LiveShare', icon: 'radio-outline', labelKey: 'map.liveShare' },
  { screen: 'Terrain', icon: 'cube-outline', labelKey: 'map.terrain' },
] as const;

const BUTTON_PITCH = MIN_TOUCH_SIZE + spacing.sm;
/** The search bar, the column of shortcuts and two camera buttons. */
const REGULAR_LAYOUT_HEIGHT = (1 + SHORTCUTS.length + 2) * BUTTON_PITCH + spacing.xl;

function ShortcutButtons() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return SHORTCUTS.map(({ screen, icon, labelKey }) => (
    <RoundButton
      key={screen}
      variant="floating"
      icon={icon}
      label={t(labelKey)}
      onPress={() => navigation.navigate(screen)}
    />
  ));
}

interface MapControlsProps {
  isPanelExpanded: boolean;
  /** Receives the bottom edge of the banners while it is below the middle of the map, and otherwise 0. */
  onBannerInsetChange(inset: number): void;
}

/**
 * The controls and banners over the home map. When banners or a small screen leave too little height, the search bar
 * and the shortcuts share one row. An expanded panel leaves only the banners.
 */
export function MapControls({ isPanelExpanded, onBannerInsetChange }: MapControlsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { services } = useRuntime();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const [size, handleLayout] = useLayoutSize();
  const [bannersSize, handleBannersLayout] = useLayoutSize();
  const isCompact = size.height > 0 && size.height - paddingTop - bannersSize.height < REGULAR_LAYOUT_HEIGHT;
  const hasColumn = !isPanelExpanded && !isCompact;
  const hasRow = !isPanelExpanded && isCompact;
  const openSearch = () => navigation.navigate('RouteSearch');

  function handleFreeAreaLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onBannerInsetChange(layout.y > layout.height ? layout.y : 0);
  }

  return (
    <View style={[styles.container, { paddingTop }]} onLayout={handleLayout}>
      {hasColumn && <SearchBar onPress={openSearch} />}
      {hasRow && (
        <View style={styles.buttonRow}>
          <RoundButton variant="floating" icon="search" label={t('map.search')} onPress={openSearch} />
          <View style={styles.spacer} />
          <ShortcutButtons />
        </View>
      )}
      <ScrollView alwaysBounceVertical={false} style={styles.bannerScroller}>
        <View style={styles.banners} onLayout={handleBannersLayout}>
          <GuidanceBanners />
          <RecordingBanners />
          <LapseNotice />
        </View>
      </ScrollView>
      <View style={styles.freeArea} onLayout={handleFreeAreaLayout}>
        <View style={styles.badges}>
          {!isPanelExpanded && <OfflineBar isFloating message={t('map.offline')} />}
          {!isPanelExpanded && <LiveShareBadge />}
        </View>
        <View style={styles.buttonColumn}>
          {hasColumn && <ShortcutButtons />}
          {hasColumn && <View style={styles.spacer} />}
          {!isPanelExpanded && services.configuration.isMapAvailable && <CameraButtons />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md, pointerEvents: 'box-none' },
  buttonRow: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  spacer: { flex: 1, pointerEvents: 'none' },
  // It spans the side margins, so that it does not clip the banners' shadows.
  bannerScroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  banners: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  freeArea: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },

  // The padding is the height of the scale bar and the attribution.
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    alignContent: 'flex-start',
    gap: spacing.sm,
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  buttonColumn: { justifyContent: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
});
