import { memo, type ReactElement } from 'react';

import { usePalette } from '@/context/theme';
import { MaterialIcons } from '@/device/uiFonts';
import type { Tone } from '@/styles/palettes';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control that contains an icon carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  tone = 'accent',
}: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
});
