import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';

/** Fills the free height of a screen, and gives its instrument the largest square that fits. */
export function InstrumentStage({ renderInstrument }: { renderInstrument(size: number): ReactNode }) {
  const [{ width, height }, handleLayout] = useLayoutSize();
  const size = Math.floor(Math.min(width, height));
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.stage}>
      <View style={styles.content}>{size > 0 && renderInstrument(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 220 },
  // Out of the flow, so that the instrument's size does not feed back into the measured height.
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
