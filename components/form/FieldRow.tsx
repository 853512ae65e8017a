import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Inline } from '@/components/layout/Inline';

interface FieldRowProps {
  /** The width under which a field wraps to the next row, at normal text size. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Fields side by side in equal widths. They wrap on a narrow screen or with large text. */
export function FieldRow({ minFieldWidth = 120, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minFieldWidth * fontScale };
  return (
    <Inline wrap align="flex-start">
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </Inline>
  );
}
