import { View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { brandColors } from '../styles/theme';
import { radius } from '../styles/tokens';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it can be operated with gloves. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb}>{isOn && <Icon name="checkmark" size={16} color={brandColors.ink} />}</View>
    </View>
  );
  return (
    <ListRow {...rowProps} role="switch" aria-checked={isOn} accessory={indicator} onPress={() => onChange(!isOn)} />
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.handle },
  trackOn: { alignItems: 'flex-end', backgroundColor: tones.action.main },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: brandColors.white,
    boxShadow: shadows.subtle,
  },
}));
