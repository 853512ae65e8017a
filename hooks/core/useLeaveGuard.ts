import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDialog } from '@/context/dialog';

import type { FormState } from './useFormState';

export type GuardedForm = Pick<
  FormState<object>,
  'hasChanges' | 'isFinished' | 'discardChanges' | 'resetValues'
>;

/** Asks before the screen closes with unsaved changes, by any route: Cancel, Back or a swipe. */
export function useLeaveGuard(form: GuardedForm): void {
  const navigation = useNavigation();
  const dialog = useDialog();

  usePreventRemove(form.hasChanges, async ({ data }) => {
    if (!form.isFinished()) {
      const shouldDiscard = await dialog.askConfirmation({
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      });
      if (!shouldDiscard) return;
      form.discardChanges();
    }
    navigation.dispatch(data.action);
  });
}
