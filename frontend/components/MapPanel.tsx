import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { Touchable } from './Touchable';

const MIN_DRAG_DISTANCE = 12;

interface MapPanelProps {
  children: ReactNode;
  /** Stays visible when `children` must scroll on a small phone. */
  footer?: ReactNode;
  /** Adds a handle that toggles on a tap and follows a vertical drag. */
  expansion?: { isExpanded: boolean; onChange(isExpanded: boolean): void };
  /** Set it when no tab bar lies below the panel. */
  hasBottomInset?: boolean;
}

/** The single bottom panel of a map screen. */
export function MapPanel({ children, footer, expansion, hasBottomInset }: MapPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onEnd(({ translationY }) => expansion?.onChange(translationY < 0));
  return (
    <View style={[styles.panel, { paddingBottom: Math.max(hasBottomInset ? insets.bottom : 0, spacing.lg) }]}>
      {expansion ? (
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <Touchable
              aria-label={t(expansion.isExpanded ? 'common.collapsePanel' : 'common.expandPanel')}
              hitSlop={spacing.md}
              onPress={() => expansion.onChange(!expansion.isExpanded)}
              style={styles.handleArea}
            >
              <View style={styles.handle} />
            </Touchable>
          </View>
        </GestureDetector>
      ) : (
        <View style={styles.topSpacer} />
      )}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.panel,
  },
  handleArea: { height: 24, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.handle },
  topSpacer: { height: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md },
}));
