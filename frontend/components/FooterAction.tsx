import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useTheme } from '../contexts/ThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import type { Tone } from '../styles/theme';
import { MIN_TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FooterActionProps {
  icon: IconName;
  label: string;
  tone?: Tone;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A secondary action beside the main button of a screen's footer: an icon above its label. */
export function FooterAction({ icon, label, tone = 'action', isLoading, isDisabled, onPress }: FooterActionProps) {
  const color = useTheme().tones[tone].main;
  const isNarrow = useIsNarrowScreen();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.action, isNarrow && styles.narrowAction]}
    >
      {isLoading ? <ActivityIndicator aria-hidden size={22} color={color} /> : <Icon name={icon} tone={tone} />}
      <AppText variant={isNarrow ? 'micro' : 'caption'} weight="semibold" tone={tone} align="center" numberOfLines={2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  narrowAction: { width: MIN_TOUCH_SIZE, alignSelf: 'stretch', justifyContent: 'flex-start' },
});
