import type { ReactNode } from 'react';
import type { Tone } from '../styles/theme';
import { AppText } from './AppText';
import { Column } from './Flex';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
  children?: ReactNode;
}

/** The flexible text column of a row. */
export function TitleBlock({ title, subtitle, titleTone, children }: TitleBlockProps) {
  return (
    <Column isFlexible>
      <AppText variant="label" tone={titleTone} numberOfLines={2}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" tone="neutral">
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}
