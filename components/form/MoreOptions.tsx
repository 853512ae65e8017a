import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { space } from '@/styles/tokens';

interface MoreOptionsProps {
  /** Opens the section when it becomes true: an option inside is in use, or has an error. */
  isInUse?: boolean;
  children: ReactNode;
}

export function MoreOptions({ isInUse = false, children }: MoreOptionsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInUse);
  const [wasInUse, setWasInUse] = useState(isInUse);
  if (isInUse !== wasInUse) {
    setWasInUse(isInUse);
    if (isInUse) setIsOpen(true);
  }

  return (
    <Column gap="md">
      <Touchable
        aria-label="More options"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.toggle}
      >
        <AppText variant="strong" tone="accent">
          More options
        </AppText>
        <Icon name={isOpen ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {isOpen && children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
