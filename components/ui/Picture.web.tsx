import type { ReactElement } from 'react';

import type { PictureProps } from './Picture';

/** The browser does all that is needed here, and expo-image would add 13 KB to the first script. */
export function Picture({ uri, fit, label }: PictureProps): ReactElement {
  return (
    <img
      src={uri}
      alt={label}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
