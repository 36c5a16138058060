import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../styles/tokens';

/** Groups list rows on a card. The card shows through the gap as a separator. */
export function InsetList({ children }: { children: ReactNode }) {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { gap: 1, overflow: 'hidden', borderRadius: radius.tile },
});
