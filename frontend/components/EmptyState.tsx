import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { brandColors } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { LandscapeIllustration } from './LandscapeIllustration';

const MIN_TALL_SCREEN_HEIGHT = 700;
const BADGE_BORDER_WIDTH = 5;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Marks a problem, such as no connection: the illustration gets fog and a badge with this icon. */
  problemIcon?: IconName;
  /** The next step, unless the screen's footer has it. */
  children?: ReactNode;
}

/** Fills the free height of a screen with an empty, offline, denied or error state. */
export function EmptyState({ title, message, problemIcon, children }: EmptyStateProps) {
  const styles = useStyles();
  const size = useSafeAreaFrame().height < MIN_TALL_SCREEN_HEIGHT ? 120 : 220;
  const badgeSize = size / 4 + 2 * BADGE_BORDER_WIDTH;
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <View>
        <LandscapeIllustration size={size} variant={problemIcon ? 'fog' : 'summit'} />
        {problemIcon && (
          <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
            <Icon name={problemIcon} size={size / 7} color={brandColors.white} />
          </View>
        )}
      </View>
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText tone="neutral" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, paddingVertical: spacing.sm },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BADGE_BORDER_WIDTH,
    borderColor: colors.page,
    borderRadius: radius.pill,
    backgroundColor: colors.toast,
  },
  text: { width: '100%', maxWidth: 320 },
}));
