import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../styles/tokens';

const TABS = [
  { name: 'Map', icon: 'map' },
  { name: 'Activities', icon: 'stats-chart' },
  { name: 'Routes', icon: 'trail-sign' },
  { name: 'Settings', icon: 'settings' },
] as const;

/** A screen hides it with the option `tabBarStyle: { display: 'none' }`. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectedRoute = state.routes[state.index];
  const screenStyle = selectedRoute && (descriptors[selectedRoute.key]?.options.tabBarStyle as ViewStyle | undefined);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }, screenStyle]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedRoute?.name;
        const tone = isSelected ? 'action' : 'neutral';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
            </View>
            <AppText variant="micro" weight={isSelected ? 'bold' : 'medium'} tone={tone}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE, paddingTop: 6 },
  indicator: { overflow: 'hidden', paddingHorizontal: spacing.lg, paddingVertical: 3, borderRadius: radius.pill },
  selectedIndicator: { backgroundColor: tones.action.tint },
}));
