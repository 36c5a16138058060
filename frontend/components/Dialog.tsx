import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import type { Tone } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Row } from './Flex';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  /** `danger` marks a destructive confirmation. */
  tone?: Tone;
  children?: ReactNode;
  confirmButton?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'isDisabled'>;
  cancelLabel?: string;
  /** Called by the cancel button, the backdrop and Android's back button. */
  onClose(): void;
}

export function Dialog({
  isOpen,
  title,
  message,
  icon,
  tone = 'action',
  children,
  confirmButton,
  cancelLabel,
  onClose,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ModalLayer isOpen={isOpen} label={title} placement="center" onClose={onClose} surfaceStyle={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {icon && <IconBadge icon={icon} tone={tone} />}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {message ? <AppText tone="neutral">{message}</AppText> : null}
        {children}
      </ScrollView>
      <Row isWrapping>
        <Button
          isFlexible
          variant="tinted"
          tone="neutral"
          label={cancelLabel ?? t('common.actions.cancel')}
          onPress={onClose}
        />
        {confirmButton && (
          <Button isFlexible variant={tone === 'danger' ? 'solid' : 'primary'} tone={tone} {...confirmButton} />
        )}
      </Row>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dialog: {
    gap: 20,
    margin: spacing.lg,
    padding: 20,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md },
}));
