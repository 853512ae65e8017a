import { createRequiredContext } from './requiredContext';

export interface DialogChoice<Value extends string> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

export interface DialogRequest<Value extends string> {
  title: string;
  message?: string;
  choices: DialogChoice<Value>[];
  /** The label of the button that dismisses the dialog. Defaults to "Cancel". */
  cancelLabel?: string;
}

export interface ConfirmRequest extends Omit<DialogRequest<never>, 'choices'> {
  confirmLabel: string;
  destructive?: boolean;
}

export interface Dialog {
  /** Resolves to null when the dialog is dismissed. */
  askChoice<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
  askConfirmation(request: ConfirmRequest): Promise<boolean>;
  showMessage(title: string, message?: string): Promise<void>;
}

export const [DialogContext, useDialog] = createRequiredContext<Dialog>('DialogContext');
