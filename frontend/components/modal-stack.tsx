import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The ids of the open sheets and dialogs. The last one is on top. */
const useModalIds = create<string[]>(() => []);

/** Keeps `modalId` on the stack while the calling component is mounted. */
export function useModalStackEntry(modalId: string): void {
  useLayoutEffect(() => {
    useModalIds.setState((ids) => [...ids, modalId], true);
    return () => useModalIds.setState((ids) => ids.filter((id) => id !== modalId), true);
  }, [modalId]);
}

/**
 * Hides its children from screen readers unless they are the top layer. The screens are the layer without `modalId`.
 * `aria-modal` does not suffice: Android ignores it, and iOS hides only the siblings of its view.
 */
export function AccessibilityLayer({ modalId, children }: { modalId?: string; children: ReactNode }) {
  const isCovered = useModalIds((ids) => ids.at(-1) !== modalId);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
