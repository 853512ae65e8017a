import type { ReactElement, ReactNode } from 'react';

import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

interface InfoRowProps {
  icon: IconName;
  text: string;
  isWarning?: boolean;
  /** Shown at the right end of the row. */
  children?: ReactNode;
}

/** A small teal icon and one line of grey text. */
export function InfoRow({ icon, text, isWarning, children }: InfoRowProps): ReactElement {
  return (
    <Inline>
      <Icon name={icon} size={16} tone={isWarning ? 'danger' : 'accent'} />
      <AppText variant="detail" tone={isWarning ? 'danger' : 'muted'} numberOfLines={1} fill>
        {text}
      </AppText>
      {children}
    </Inline>
  );
}
