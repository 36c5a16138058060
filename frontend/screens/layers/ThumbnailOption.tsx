import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { brandColors } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { useTranslation } from 'react-i18next';

interface ThumbnailOptionProps extends Pick<TouchableProps, 'onPress'> {
  name: string;
  caption: string;
  /** Makes the option a radio button. */
  isSelected?: boolean;
  isLocked?: boolean;
  /** The picture. */
  children: ReactNode;
}

export function ThumbnailOption({ name, caption, isSelected, isLocked, onPress, children }: ThumbnailOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const label = `${name}, ${caption}`;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={isLocked ? t('layers.featured.lockedLabel', { name: label }) : label}
      onPress={onPress}
    >
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View aria-hidden style={styles.picture}>
          {children}
          {(isSelected || isLocked) && (
            <View style={styles.badge}>
              <GradientFill name={isLocked ? 'gold' : 'primary'} />
              <Icon
                name={isLocked ? 'lock-closed' : 'checkmark'}
                size={13}
                color={isLocked ? brandColors.charcoal : brandColors.white}
              />
            </View>
          )}
        </View>
      </View>
      <AppText
        variant={isNarrow ? 'micro' : 'small'}
        weight={isSelected ? 'semibold' : 'medium'}
        tone={isSelected ? 'action' : undefined}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
      >
        {name}
      </AppText>
      <AppText variant="micro" tone="neutral" align="center" numberOfLines={1}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: { padding: 1.5, borderWidth: 2, borderColor: colors.card, borderRadius: radius.tile + 3.5 },
  selectedFrame: { borderColor: tones.action.main },
  picture: {
    aspectRatio: 1.45,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
}));
