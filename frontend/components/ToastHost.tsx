import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../contexts/RuntimeContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useStoreValue } from '../hooks/useStoreValue';
import { brandColors, lightTheme } from '../styles/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
const ICONS = { success: 'checkmark-circle', info: 'information-circle', error: 'alert-circle' } as const;

/** Clears the tab bar and a row of main actions above it. */
const BOTTOM_OFFSET = 144;

export function ToastHost() {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + useKeyboardHeight() + BOTTOM_OFFSET;
  const { toasts } = useRuntime();
  const toast = useStoreValue(toasts.store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isConfirmation = !toast.action && (toast.kind ?? 'success') === 'success';
    const timer = setTimeout(() => void toasts.expireToast(), isConfirmation ? SHORT_DURATION_MS : LONG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const { message, action, kind = 'success' } = toast;
  return (
    <View role="status" style={[styles.toast, kind === 'error' && styles.errorToast, { bottom }]}>
      <Row isFlexible style={styles.content}>
        <Icon name={ICONS[kind]} color={brandColors.white} />
        <AppText variant="small" weight="semibold" color={brandColors.white} style={styles.message}>
          {message}
        </AppText>
      </Row>
      {action && (
        <Touchable onPress={() => void toasts.runToastAction()} style={styles.action}>
          <AppText variant="label" color={brandColors.paleGold}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  // Only the action takes touches, so that a toast never blocks a recording control under it.
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    borderRadius: radius.tile,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  errorToast: { backgroundColor: lightTheme.tones.danger.main },
  content: { paddingHorizontal: spacing.lg, paddingVertical: 14, pointerEvents: 'none' },
  message: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
