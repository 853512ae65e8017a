import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';

import { Column } from './Column';
import { Inline } from './Inline';

interface SectionProps {
  title: string;
  /** Shown to the right of the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Inline>
        <AppText variant="section" role="heading" fill>
          {title}
        </AppText>
        {accessory}
      </Inline>
      {children}
    </Column>
  );
}
