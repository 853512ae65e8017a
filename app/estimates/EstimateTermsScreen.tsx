import type { ReactElement } from 'react';
import * as z from 'zod/mini';

import type { ScreenProps } from '@/app/navigation/types';
import { DayField } from '@/components/form/DayField';
import { FieldRow } from '@/components/form/FieldRow';
import { TextField } from '@/components/form/TextField';
import { FormScreen } from '@/components/layout/FormScreen';
import { useLocalStore } from '@/context/localStore';
import { useFormState } from '@/hooks/core/useFormState';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import { estimateContentSchema } from '@/models/estimate';
import { updateEstimate } from '@/services/entities/estimate';
import { selectEstimateContent } from '@/store/estimateSelectors';
import { selectCompany } from '@/store/selectors';
import { getToday } from '@/utils/days';

const termsFormSchema = z
  .pick(estimateContentSchema, { note: true, issueDate: true, validUntil: true, terms: true })
  .check(
    z.refine(
      ({ issueDate, validUntil }) => !validUntil || validUntil >= (issueDate ?? getToday()),
      {
        path: ['validUntil'],
        error: 'Choose a day on or after the issue date.',
      },
    ),
  );

export function EstimateTermsScreen({
  navigation,
  route,
}: ScreenProps<'EstimateTerms'>): ReactElement {
  const { estimateId } = route.params;
  const store = useLocalStore();
  const company = useStoreSelector(selectCompany);
  const content = useStoreSelector((state) => selectEstimateContent(state, estimateId));
  const form = useFormState(
    { ...content, terms: content.terms ?? company.terms },
    `terms:${estimateId}`,
  );

  return (
    <FormScreen
      title="Note, dates and terms"
      form={form}
      onSave={() =>
        form.submitForm(termsFormSchema, (_values, editedValues) =>
          updateEstimate(store, route.params, editedValues),
        )
      }
      onClose={navigation.goBack}
    >
      <TextField
        label="Note to the customer"
        placeholder="Optional"
        multiline
        autoFocus
        {...form.bindField('note')}
      />
      <FieldRow minFieldWidth={160}>
        <DayField
          label="Issue date"
          hint="If empty, the day you send it"
          {...form.bindField('issueDate')}
        />
        <DayField
          label="Valid until"
          hint={
            company.validityDays === null
              ? 'If empty, no end date'
              : `If empty, ${company.validityDays} days later`
          }
          {...form.bindField('validUntil')}
        />
      </FieldRow>
      <TextField
        label="Terms"
        multiline
        hint="For this estimate only. Your usual terms are in Settings, under Documents."
        {...form.bindField('terms')}
      />
    </FormScreen>
  );
}
