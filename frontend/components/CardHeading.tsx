import type { ReactNode } from 'react';
import type { Tone } from '../styles/theme';
import { Row } from './Flex';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { TitleBlock } from './TitleBlock';

export interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

export function CardHeading({ icon, tone, title, subtitle, accessory }: CardHeadingProps) {
  return (
    <Row gap="md">
      <IconBadge icon={icon} tone={tone} />
      <TitleBlock title={title} subtitle={subtitle} />
      {accessory}
    </Row>
  );
}
