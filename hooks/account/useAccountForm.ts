import { useState } from 'react';
import type * as z from 'zod/mini';

import { useBusyState } from '@/hooks/core/useBusyState';
import { useFormState, type FormState } from '@/hooks/core/useFormState';
import { requestSync } from '@/services/account/backgroundSync';
import type { HttpClient } from '@/services/api/httpClient';
import { RequestError } from '@/services/api/requestError';
import { describeError } from '@/utils/errors';

import { useHttpClient } from './useSession';

export interface FormSubmission {
  isBusy: boolean;
  /** A failure that is no field's fault, such as no signal. */
  formError: string | null;
  submitRequest: () => Promise<void>;
}

export type AccountForm<Values> = FormSubmission & Pick<FormState<Values>, 'values' | 'bindField'>;

function getErrorField(error: unknown): string | undefined {
  if (!(error instanceof RequestError)) return undefined;
  return error.code === 'invalid_credentials' ? 'password' : error.field;
}

/** A form that sends a request. It has no draft, so a password is never stored. */
export function useAccountForm<Values extends object, Output extends object>(
  initialValues: Values,
  schema: z.ZodMiniType<Output>,
  sendRequest: (client: HttpClient, values: Output) => Promise<unknown>,
): AccountForm<Values> {
  const client = useHttpClient();
  const form = useFormState(initialValues, null);
  const [isBusy, runWhileBusy] = useBusyState();
  const [formError, setFormError] = useState<string | null>(null);

  function showError(error: unknown): void {
    const field = getErrorField(error);
    const message = describeError(error);
    if (field && field in initialValues)
      form.showErrors({ [field]: message } as typeof form.errors);
    else setFormError(message);
    // Sync is refused too, and its handler asks for a new sign-in.
    if (error instanceof RequestError && error.code === 'unauthorized') void requestSync();
  }

  async function submitRequest(): Promise<void> {
    if (isBusy) return;
    setFormError(null);
    const values = form.validateValues(schema, form.values);
    if (values) await runWhileBusy(() => sendRequest(client, values)).catch(showError);
  }

  return { values: form.values, bindField: form.bindField, isBusy, formError, submitRequest };
}
