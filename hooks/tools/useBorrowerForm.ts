import * as z from 'zod/mini';

import { useLocalStore } from '@/context/localStore';
import { useFormState, type FieldBinding } from '@/hooks/core/useFormState';
import { borrowerNameSchema } from '@/models/tool';
import { setToolStatus } from '@/services/entities/tool';

const borrowerFormSchema = z.object({ borrowerName: borrowerNameSchema });

interface BorrowerForm {
  nameField: FieldBinding<string>;
  /** Resolves to false when the name is invalid. */
  lendTool: () => Promise<boolean>;
}

export function useBorrowerForm(toolId: string): BorrowerForm {
  const store = useLocalStore();
  const form = useFormState({ borrowerName: '' }, `borrower:${toolId}`);
  return {
    nameField: form.bindField('borrowerName'),
    lendTool: () =>
      form.submitForm(borrowerFormSchema, ({ borrowerName }) =>
        setToolStatus(store, toolId, { status: 'borrowed', borrowerName }),
      ),
  };
}
