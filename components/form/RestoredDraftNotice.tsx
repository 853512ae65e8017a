import { useState, type ReactElement } from 'react';

import { TextButton } from '@/components/buttons/TextButton';
import { Banner } from '@/components/ui/Banner';
import type { GuardedForm } from '@/hooks/core/useLeaveGuard';

/** Shown when a form opens with stored edits, so that they are not saved unnoticed. */
export function RestoredDraftNotice({ form }: { form: GuardedForm }): ReactElement | null {
  const [isVisible, setIsVisible] = useState(form.hasChanges);
  if (!isVisible) return null;

  function discardDraft(): void {
    form.resetValues();
    setIsVisible(false);
  }

  return (
    <Banner message="This is what you typed earlier and did not save.">
      <TextButton icon="restore" label="Start again" onPress={discardDraft} />
    </Banner>
  );
}
