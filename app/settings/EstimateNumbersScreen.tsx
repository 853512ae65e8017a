import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import type { ScreenProps } from '@/app/navigation/types';
import { ValueRow } from '@/components/data/ValueRow';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/layout/Card';
import { FormScreen } from '@/components/layout/FormScreen';
import { AppText } from '@/components/ui/AppText';
import { useDialog } from '@/context/dialog';
import { useLocalStore } from '@/context/localStore';
import { useFormState } from '@/hooks/core/useFormState';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { companyFieldsSchema } from '@/models/company';
import { formatEstimateNumber } from '@/rules/estimateNumbers';
import { saveNumberSettings } from '@/services/entities/estimateNumbering';
import { createIntegerTextSchema } from '@/services/numberText';
import { selectNextSequenceNumber } from '@/store/estimateSelectors';
import { selectCompany } from '@/store/selectors';

const MAX_TYPED_NUMBER = 999_999_999;

export function EstimateNumbersScreen({
  navigation,
}: ScreenProps<'EstimateNumbers'>): ReactElement {
  const store = useLocalStore();
  const dialog = useDialog();
  const { estimatePrefix } = useStoreSelector(selectCompany);
  const currentNumber = useStoreSelector(selectNextSequenceNumber);
  const form = useFormState(
    { estimatePrefix, nextNumber: String(currentNumber) },
    'estimateNumbers',
  );
  const schema = z.object({
    estimatePrefix: companyFieldsSchema.shape.estimatePrefix,
    nextNumber: createIntegerTextSchema(currentNumber, MAX_TYPED_NUMBER),
  });
  const typedSettings = schema.safeParse(form.values).data;

  async function confirmAndSave(): Promise<boolean> {
    const nextNumber = typedSettings?.nextNumber ?? currentNumber;
    const isConfirmed =
      nextNumber === currentNumber ||
      (await dialog.askConfirmation({
        title: `Continue from ${nextNumber}?`,
        message: 'You cannot go back to a lower number.',
        confirmLabel: 'Continue',
      }));
    return (
      isConfirmed &&
      form.submitForm(schema, (_values, editedValues) => saveNumberSettings(store, editedValues))
    );
  }

  return (
    <FormScreen
      title="Estimate numbers"
      form={form}
      onSave={confirmAndSave}
      onClose={navigation.goBack}
    >
      <FieldRow>
        <TextField
          label="Prefix"
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bindField('estimatePrefix', 'nextNumber')}
        />
        <TextField
          label="Next number"
          inputMode="numeric"
          selectTextOnFocus
          {...form.bindField('nextNumber')}
        />
      </FieldRow>
      <AppText variant="detail" tone="muted">
        The next number can only go up, so that no number is used twice. Existing estimates keep
        theirs. With an account, each device sets ten numbers aside for working offline, so several
        devices leave gaps.
      </AppText>
      {typedSettings && (
        <Card tinted>
          <ValueRow
            emphasis="total"
            label="Next estimate"
            value={formatEstimateNumber(
              typedSettings.estimatePrefix,
              typedSettings.nextNumber ?? currentNumber,
            )}
          />
        </Card>
      )}
    </FormScreen>
  );
}
