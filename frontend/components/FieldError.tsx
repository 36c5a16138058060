import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }) {
  // Unlike a browser, a phone does not announce the role `alert`.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Row role="alert" gap="xs" align="flex-start" style={{ paddingHorizontal: spacing.xs }}>
      <Icon name="alert-circle" size={16} tone="danger" />
      <AppText variant="caption" tone="danger" style={{ flex: 1 }}>
        {message}
      </AppText>
    </Row>
  );
}
