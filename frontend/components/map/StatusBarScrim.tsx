import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../styles/tokens';

/** Keeps the status bar legible over a map. */
export function StatusBarScrim() {
  const { card } = useTheme().colors;
  const height = useSafeAreaInsets().top + spacing.lg;
  return <LinearGradient colors={[`${card}CC`, `${card}80`, `${card}00`]} style={[styles.scrim, { height }]} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
