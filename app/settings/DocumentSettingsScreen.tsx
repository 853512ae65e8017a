import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import type { ScreenProps } from '@/app/navigation/types';
import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useLocalStore } from '@/context/localStore';
import { useFormState } from '@/hooks/core/useFormState';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { companyFieldsSchema, documentSettingsSchema, MAX_VALIDITY_DAYS } from '@/models/company';
import { saveCompany } from '@/services/entities/company';
import { createIntegerTextSchema } from '@/services/numberText';
import { selectCompany } from '@/store/selectors';

import { DOCUMENT_OPTIONS } from './documentOptions';

const documentFormSchema = z
  .extend(documentSettingsSchema, {
    validityDays: createIntegerTextSchema(1, MAX_VALIDITY_DAYS),
    terms: companyFieldsSchema.shape.terms,
  })
  .check(
    z.refine((values) => values.documentTitle !== 'custom' || values.customDocumentTitle !== '', {
      path: ['customDocumentTitle'],
      error: 'Enter a title.',
    }),
    z.refine((values) => values.taxLabel !== 'custom' || values.customTaxLabel !== '', {
      path: ['customTaxLabel'],
      error: 'Enter a tax label.',
    }),
  );

export function DocumentSettingsScreen({
  navigation,
}: ScreenProps<'DocumentSettings'>): ReactElement {
  const store = useLocalStore();
  const company = useStoreSelector(selectCompany);
  const form = useFormState(
    { ...company, validityDays: String(company.validityDays ?? '') },
    'documentSettings',
  );

  return (
    <FormScreen
      title="Documents"
      form={form}
      onSave={() =>
        form.submitForm(documentFormSchema, (_values, editedValues) =>
          saveCompany(store, editedValues),
        )
      }
      onClose={navigation.goBack}
    >
      <SelectField
        label="Language"
        hint="The PDF's words, numbers and dates. The app stays in English."
        options={DOCUMENT_OPTIONS.documentLanguage}
        {...form.bindField('documentLanguage')}
      />
      <SelectField
        label="Paper size"
        options={DOCUMENT_OPTIONS.paperSize}
        {...form.bindField('paperSize')}
      />
      <FieldRow>
        <SelectField
          label="Title"
          options={DOCUMENT_OPTIONS.documentTitle}
          {...form.bindField('documentTitle')}
        />
        {form.values.documentTitle === 'custom' && (
          <TextField label="Your title" {...form.bindField('customDocumentTitle')} />
        )}
      </FieldRow>
      <FieldRow>
        <SelectField
          label="Tax label"
          options={DOCUMENT_OPTIONS.taxLabel}
          {...form.bindField('taxLabel')}
        />
        {form.values.taxLabel === 'custom' && (
          <TextField label="Your tax label" {...form.bindField('customTaxLabel')} />
        )}
      </FieldRow>
      <TextField
        label="Valid for (days)"
        inputMode="numeric"
        hint="Leave it empty to print no end date."
        {...form.bindField('validityDays', 'terms')}
      />
      <TextField
        label="Terms"
        multiline
        hint="Printed on every estimate, such as how and when to pay."
        {...form.bindField('terms')}
      />
    </FormScreen>
  );
}
