import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import type { ScreenProps } from '@/app/navigation/types';
import { LogoField } from '@/app/photos/LogoField';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { AppText } from '@/components/ui/AppText';
import { useLocalStore } from '@/context/localStore';
import { useFormState } from '@/hooks/core/useFormState';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { companyProfileSchema } from '@/models/company';
import { isCompanySetUp } from '@/rules/companySetup';
import { saveCompany } from '@/services/entities/company';
import { formatNumberText } from '@/services/numberText';
import { selectCompany } from '@/store/selectors';

import { companySetupSchema, CURRENCY_OPTIONS } from './companyForm';

const profileFormSchema = z.extend(companyProfileSchema, companySetupSchema.shape);

export function CompanyProfileScreen({ navigation }: ScreenProps<'CompanyProfile'>): ReactElement {
  const store = useLocalStore();
  const company = useStoreSelector(selectCompany);
  const form = useFormState(
    { ...company, defaultTaxPct: formatNumberText(company.defaultTaxPct || null, 'percent') },
    'companyProfile',
  );

  return (
    <FormScreen
      title="Company profile"
      form={form}
      onSave={() =>
        form.submitForm(profileFormSchema, (_values, editedValues) =>
          saveCompany(store, editedValues),
        )
      }
      onClose={navigation.goBack}
    >
      <TextField
        label="Company name"
        autoCapitalize="words"
        autoFocus={!isCompanySetUp(company)}
        {...form.bindField('name', 'phone')}
      />
      <LogoField {...form.bindField('logoId')} />
      <TextField
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
        autoComplete="tel"
        {...form.bindField('phone', 'email')}
      />
      <TextField
        label="E-mail"
        placeholder="Optional"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.bindField('email', 'taxId')}
      />
      <TextField
        label="Tax ID"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindField('taxId', 'address')}
      />
      <TextField
        label="Address"
        placeholder="Optional"
        multiline
        autoCapitalize="words"
        {...form.bindField('address')}
      />
      <FieldRow minFieldWidth={240}>
        <SelectField label="Currency" options={CURRENCY_OPTIONS} {...form.bindField('currency')} />
        <NumberField
          label="Default tax %"
          kind="percent"
          placeholder="0"
          {...form.bindField('defaultTaxPct')}
        />
      </FieldRow>
      <AppText variant="detail" tone="muted">
        {isCompanySetUp(company)
          ? 'Currency and tax apply to new estimates. Existing ones keep their own.'
          : 'Currency and tax also apply to drafts that you have already started.'}
      </AppText>
    </FormScreen>
  );
}
