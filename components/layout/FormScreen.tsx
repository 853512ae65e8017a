import type { ReactElement, ReactNode } from 'react';

import { ButtonBar } from '@/components/buttons/ButtonBar';
import { RestoredDraftNotice } from '@/components/form/RestoredDraftNotice';
import { useLeaveGuard, type GuardedForm } from '@/hooks/core/useLeaveGuard';

import { Screen } from './Screen';
import { ScrollArea } from './ScrollArea';

interface FormScreenProps {
  title: string;
  form: GuardedForm;
  /** Resolves to true once the form is saved, which closes the screen. */
  onSave: () => Promise<boolean>;
  onClose: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

/** A scrolling form above Cancel and Save, which asks before unsaved changes are dropped. */
export function FormScreen({
  title,
  form,
  onSave,
  onClose,
  actions,
  children,
}: FormScreenProps): ReactElement {
  useLeaveGuard(form);

  async function saveAndClose(): Promise<void> {
    if (await onSave()) onClose();
  }

  return (
    <Screen
      title={title}
      onBack={onClose}
      actions={actions}
      footer={
        <ButtonBar
          secondary={{ label: 'Cancel', onPress: onClose }}
          primary={{ label: 'Save', onPress: saveAndClose }}
        />
      }
    >
      <ScrollArea>
        <RestoredDraftNotice form={form} />
        {children}
      </ScrollArea>
    </Screen>
  );
}
