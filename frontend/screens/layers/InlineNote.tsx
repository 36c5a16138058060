import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';

const ICONS = {
  neutral: 'information-circle',
  premium: 'warning',
  danger: 'alert-circle',
  success: 'checkmark-circle',
} as const;

export interface InlineNoteProps {
  text: string;
  tone: keyof typeof ICONS;
}

export function InlineNote({ text, tone }: InlineNoteProps) {
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon name={ICONS[tone]} size={18} tone={tone} />
      <Column isFlexible>
        <AppText variant="caption" tone={tone}>
          {text}
        </AppText>
      </Column>
    </Row>
  );
}
