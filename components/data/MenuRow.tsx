import type { ReactElement, ReactNode } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import { radius, space } from '@/styles/tokens';

interface MenuRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  /** Shown before the chevron. */
  accessory?: ReactNode;
  destructive?: boolean;
  onPress: () => unknown;
}

export function MenuRow({
  icon,
  label,
  detail,
  accessory,
  destructive,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={useStyles().row}>
      <Icon name={icon} tone={destructive ? 'danger' : 'accent'} />
      <Column fill>
        <AppText tone={destructive ? 'danger' : 'text'} testID="menu-row-label">
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="detail" tone="muted" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </Column>
      {accessory}
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.tint,
  },
}));
