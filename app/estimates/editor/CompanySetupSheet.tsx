import type { ReactElement } from 'react';

import { companySetupSchema, CURRENCY_OPTIONS } from '@/app/settings/companyForm';
import { AppButton } from '@/components/buttons/AppButton';
import { ValueRow } from '@/components/data/ValueRow';
import { BottomSheet } from '@/components/dialogs/BottomSheet';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ScrollArea } from '@/components/layout/ScrollArea';
import { AppText } from '@/components/ui/AppText';
import { getDeviceLocale } from '@/device/locale';
import { useFormState } from '@/hooks/core/useFormState';
import { useChildRows, useRow } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Editor } from '@/hooks/estimates/useEditor';
import { getFirstSetupPatch } from '@/rules/companySetup';
import { calculateTotals } from '@/rules/totals';
import { saveCompany } from '@/services/entities/company';
import { formatNumberText } from '@/services/numberText';
import { selectCompany } from '@/store/selectors';

interface CompanySetupSheetProps {
  editor: Editor;
  onContinue: () => Promise<void>;
  onClose: () => void;
}

export function CompanySetupSheet({
  editor,
  onContinue,
  onClose,
}: CompanySetupSheetProps): ReactElement | null {
  const company = useStoreSelector(selectCompany);
  const estimate = useRow('estimates', editor.estimateId);
  const lines = useChildRows('estimateLines', editor.estimateId) ?? [];
  const form = useFormState(
    {
      name: '',
      currency: company.currency,
      defaultTaxPct: formatNumberText(estimate?.taxPct || null, 'percent'),
    },
    'companySetup',
  );
  if (!estimate) return null;

  const defaultTaxPct =
    companySetupSchema.shape.defaultTaxPct.safeParse(form.values.defaultTaxPct).data ?? 0;
  const result = {
    ...estimate,
    ...getFirstSetupPatch(estimate, { ...form.values, defaultTaxPct }),
  };
  const totalText = getDeviceLocale().formatMoney(
    calculateTotals(lines, result).total,
    result.currency,
  );

  async function saveAndContinue(): Promise<void> {
    const isSaved = await form.submitForm(companySetupSchema, (values) =>
      saveCompany(editor.store, values),
    );
    if (isSaved) await onContinue();
  }

  return (
    <BottomSheet
      title="Who is it from?"
      onClose={onClose}
      footer={
        <>
          <ValueRow emphasis="total" label="Total" value={totalText} testID="setup-total" />
          <AppButton label="Continue" onPress={saveAndContinue} />
        </>
      }
    >
      <ScrollArea>
        <TextField
          label="Company name"
          autoFocus
          autoCapitalize="words"
          {...form.bindField('name', 'defaultTaxPct')}
        />
        <FieldRow minFieldWidth={240}>
          <SelectField
            label="Currency"
            options={CURRENCY_OPTIONS}
            {...form.bindField('currency')}
          />
          <NumberField
            label="Default tax %"
            kind="percent"
            placeholder="0"
            onSubmit={saveAndContinue}
            {...form.bindField('defaultTaxPct')}
          />
        </FieldRow>
        <AppText variant="detail" tone="muted">
          You are asked only once. Add your logo and address in Settings.
        </AppText>
      </ScrollArea>
    </BottomSheet>
  );
}
