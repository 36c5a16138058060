import { spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" gap="xs" align="flex-start" style={{ paddingHorizontal: spacing.xs }}>
      <Icon name="alert-circle" size={16} tone="danger" />
      <AppText variant="caption" tone="danger" style={{ flex: 1 }}>
        {message}
      </AppText>
    </Row>
  );
}
