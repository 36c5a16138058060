import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import type { Tone } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Flex';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { RoundButton } from './RoundButton';
import { TitleBlock } from './TitleBlock';

export interface NoticeProps {
  icon: IconName;
  /** `premium` is the amber of a warning. */
  tone: Tone;
  title: string;
  message?: string;
  actions?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'isLoading'>[];
  onDismiss?(): void;
  /** Adds a shadow, for use over a map. */
  isFloating?: boolean;
}

/** A banner that explains a state and offers its next step. On a narrow screen, the text takes the icon's width. */
export function Notice({ icon, tone, title, message, actions = [], onDismiss, isFloating }: NoticeProps) {
  const { t } = useTranslation();
  const { tones, shadows } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const toneStyle = { backgroundColor: tones[tone].tint, borderColor: tones[tone].badge };
  return (
    <Column role="alert" gap="sm" style={[styles.notice, toneStyle, isFloating && { boxShadow: shadows.floating }]}>
      <Row gap="md">
        {!isNarrow && <IconBadge variant="solid" icon={icon} tone={tone} />}
        <TitleBlock title={title} subtitle={message} />
        {onDismiss && (
          <RoundButton
            size="small"
            variant="plain"
            icon="close"
            label={t('common.actions.dismiss')}
            onPress={onDismiss}
          />
        )}
      </Row>
      {actions.length > 0 && (
        <Row justify="flex-end" isWrapping>
          {actions.map((action) => (
            <Button key={action.label} size="small" variant="outlined" tone={tone} {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderWidth: 1, borderRadius: radius.card },
});
