import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../styles/tokens';
import { Touchable } from './Touchable';

const MIN_DRAG_DISTANCE = 12;
const HANDLE_STRIP_HEIGHT = 24;
/** The touch target of the handle extends this far above the panel, over the map. */
const HANDLE_OVERHANG = MIN_TOUCH_SIZE - HANDLE_STRIP_HEIGHT;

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
  const paddingBottom = Math.max(hasBottomInset ? insets.bottom : 0, spacing.lg);
  return (
    <View style={[styles.frame, expansion && styles.frameWithHandle]}>
      <View style={[styles.panel, expansion && styles.panelWithHandle, { paddingBottom }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
      </View>
      {expansion && (
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handleArea}>
            <Touchable
              aria-label={t(expansion.isExpanded ? 'common.collapsePanel' : 'common.expandPanel')}
              onPress={() => expansion.onChange(!expansion.isExpanded)}
              style={styles.handleButton}
            >
              <View style={styles.handle} />
            </Touchable>
          </View>
        </GestureDetector>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: { flexShrink: 1, pointerEvents: 'box-none' },
  frameWithHandle: { marginTop: -HANDLE_OVERHANG, paddingTop: HANDLE_OVERHANG },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.panel,
  },
  panelWithHandle: { paddingTop: HANDLE_STRIP_HEIGHT },
  handleArea: { position: 'absolute', top: 0, left: '25%', right: '25%' },
  handleButton: { height: MIN_TOUCH_SIZE, paddingTop: HANDLE_OVERHANG, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.handle },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md },
}));
