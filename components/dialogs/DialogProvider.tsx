import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DialogContext, type Dialog, type DialogRequest } from '@/context/dialog';

import { DialogBox } from './DialogBox';

interface PendingDialog {
  request: DialogRequest<string>;
  resolve: (value: string | null) => void;
}

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<PendingDialog[]>([]);
  const [current] = queue;

  const dialog = useMemo<Dialog>(() => {
    async function askChoice<Value extends string>(
      request: DialogRequest<Value>,
    ): Promise<Value | null> {
      Keyboard.dismiss();
      const answer = await new Promise<string | null>((resolve) => {
        setQueue((pending) => [...pending, { request, resolve }]);
      });
      return answer as Value | null;
    }
    return {
      askChoice,
      async askConfirmation({ confirmLabel, destructive, ...request }) {
        const variant = destructive ? 'danger' : 'primary';
        const answer = await askChoice({
          ...request,
          choices: [{ value: 'confirm', label: confirmLabel, variant }],
        });
        return answer !== null;
      },
      async showMessage(title, message) {
        await askChoice({ title, message, choices: [], cancelLabel: 'OK' });
      },
    };
  }, []);

  function answerDialog(value: string | null): void {
    setQueue((pending) => pending.filter((entry) => entry !== current));
    current?.resolve(value);
  }

  return (
    <DialogContext value={dialog}>
      {children}
      {current && (
        <DialogBox key={current.request.title} {...current.request} onAnswer={answerDialog} />
      )}
    </DialogContext>
  );
}
