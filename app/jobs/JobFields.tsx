import type { ReactElement } from 'react';

import { DayField } from '@/components/form/DayField';
import { FieldRow } from '@/components/form/FieldRow';
import { MoreOptions } from '@/components/form/MoreOptions';
import { TextField } from '@/components/form/TextField';
import type { FormState } from '@/hooks/core/useFormState';
import type { Day } from '@/models/fields';
import type { Job, JobDetails } from '@/models/job';

import { CustomerNameField } from './CustomerNameField';

interface JobFieldsProps {
  form: FormState<JobDetails>;
  /** Undefined for a new job. */
  editedJob: Job | undefined;
}

export function JobFields({ form, editedJob }: JobFieldsProps): ReactElement {
  const { bindField, values } = form;

  function changeStartDate(startDate: Day | null): void {
    form.setValues({ startDate });
    form.clearErrors(['startDate', 'endDate']);
  }

  return (
    <>
      <TextField label="Title" autoFocus {...bindField('title', 'customerName')} />
      <CustomerNameField form={form} editedJob={editedJob} />
      <TextField
        label="Phone"
        placeholder="Optional"
        inputMode="tel"
        {...bindField('customerPhone', 'customerEmail')}
      />
      <TextField
        label="E-mail"
        placeholder="Optional"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...bindField('customerEmail', 'siteAddress')}
      />
      <TextField
        label="Site address"
        placeholder="Optional"
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        {...bindField('siteAddress')}
      />
      <TextField
        label="Notes"
        placeholder="Optional"
        hint="Only you see these. They are never printed."
        multiline
        {...bindField('notes')}
      />
      <FieldRow minFieldWidth={160}>
        <DayField label="Start date" {...bindField('startDate')} onChange={changeStartDate} />
        <DayField label="Planned end date" {...bindField('endDate')} />
      </FieldRow>
      <MoreOptions isInUse={values.billingAddress !== '' || values.customerTaxId !== ''}>
        <TextField
          label="Billing address"
          placeholder="Optional"
          hint="For a landlord or firm that is not at the site."
          multiline
          autoCapitalize="words"
          autoCorrect={false}
          {...bindField('billingAddress')}
        />
        <TextField
          label="Customer tax ID"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
          {...bindField('customerTaxId')}
        />
      </MoreOptions>
    </>
  );
}
