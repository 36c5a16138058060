import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import type { Tone } from '../styles/theme';
import { spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { TitleBlock } from './TitleBlock';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Secondary text at the trailing edge. */
  value?: string;
  /** Replaces the chevron. It must not be a control if the row has `onPress`. */
  accessory?: ReactNode;
  /** Content below the subtitle, such as a progress bar. */
  children?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'action',
  value,
  accessory,
  children,
  isDestructive,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconBadge variant="square" icon={icon} tone={isDestructive ? 'danger' : tone} />}
      <TitleBlock title={title} subtitle={subtitle} titleTone={isDestructive ? 'danger' : undefined}>
        {children}
      </TitleBlock>
      <Row gap="xs">
        {value ? (
          <AppText variant="small" tone="neutral">
            {value}
          </AppText>
        ) : null}
        {accessory ?? (onPress && <Icon name="chevron-forward" size={18} tone="neutral" />)}
      </Row>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inset,
  },
}));
