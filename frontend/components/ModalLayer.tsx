import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Modal from 'react-native-modal';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { brandColors } from '../styles/theme';
import { spacing } from '../styles/tokens';
import { AccessibilityLayer, useModalStackEntry } from './modal-stack';

const ANIMATION_DURATION_MS = 200;

interface ModalLayerProps {
  isOpen: boolean;
  /** The accessible name of the dialog. */
  label: string;
  placement: 'bottom' | 'center';
  onClose(): void;
  surfaceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The only user of react-native-modal. It renders into the app's portal instead of a native modal window, because iOS
 * cannot present a second modal while the first one closes, and because toasts must stay on top.
 */
function OpenModal({ label, placement, onClose, surfaceStyle, children }: Omit<ModalLayerProps, 'isOpen'>) {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const modalId = useId();
  useModalStackEntry(modalId);
  // A keyboard that is already open would cover the modal, because KeyboardAvoidingView reacts only to its events.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <AccessibilityLayer modalId={modalId}>
        <Modal
          isVisible
          coverScreen={false}
          deviceWidth={frame.width}
          deviceHeight={frame.height}
          animationIn={placement === 'bottom' ? 'fadeInUp' : 'fadeIn'}
          animationInTiming={ANIMATION_DURATION_MS}
          backdropColor={brandColors.backdrop}
          backdropOpacity={0.6}
          backdropTransitionInTiming={ANIMATION_DURATION_MS}
          onBackButtonPress={onClose}
          onBackdropPress={onClose}
          style={styles.modal}
        >
          <KeyboardAvoidingView
            behavior="padding"
            style={[styles.container, styles[placement], { paddingTop: insets.top + spacing.sm }]}
          >
            <View
              role="dialog"
              aria-modal
              aria-label={label}
              onAccessibilityEscape={onClose}
              style={[styles.surface, surfaceStyle]}
            >
              {children}
            </View>
          </KeyboardAvoidingView>
        </Modal>
      </AccessibilityLayer>
    </Portal>
  );
}

export function ModalLayer({ isOpen, ...modalProps }: ModalLayerProps) {
  return isOpen ? <OpenModal {...modalProps} /> : null;
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  surface: { flexShrink: 1 },
});
