import type { ReactNode } from 'react';
import { Card } from './Card';
import { CardHeading, type CardHeadingProps } from './CardHeading';
import { InsetList } from './InsetList';

/** A settings card: a heading above an inset list of rows. */
export function SectionCard({ children, ...headingProps }: CardHeadingProps & { children: ReactNode }) {
  return (
    <Card>
      <CardHeading {...headingProps} />
      <InsetList>{children}</InsetList>
    </Card>
  );
}
