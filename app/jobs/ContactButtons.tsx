import type { ReactElement } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Inline } from '@/components/layout/Inline';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import type { Job } from '@/models/job';
import {
  listContactLinks,
  openContactLink,
  type ContactKind,
} from '@/services/entities/jobContact';
import { radius, space } from '@/styles/tokens';

const BUTTONS: Record<ContactKind, { label: string; icon: IconName }> = {
  call: { label: 'Call', icon: 'call' },
  text: { label: 'Text', icon: 'sms' },
  email: { label: 'E-mail', icon: 'mail' },
  map: { label: 'Map', icon: 'directions' },
};

export function ContactButtons({ job }: { job: Job }): ReactElement | null {
  const styles = useStyles();
  const links = listContactLinks(job);
  if (links.length === 0) return null;

  return (
    <Inline wrap>
      {links.map((link) => {
        const { label, icon } = BUTTONS[link.kind];
        return (
          <Touchable
            key={link.kind}
            aria-label={label}
            onPress={() => openContactLink(link)}
            style={styles.button}
          >
            <Icon name={icon} size={20} />
            <AppText variant="label" tone="accent">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
}));
