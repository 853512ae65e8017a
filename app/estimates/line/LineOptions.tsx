import type { ReactElement } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { MoreOptions } from '@/components/form/MoreOptions';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { SwitchRow } from '@/components/form/SwitchRow';
import type { FormState } from '@/hooks/core/useFormState';
import type { LineFormValues } from '@/hooks/estimates/lineFormValues';
import type { EstimateSection } from '@/models/estimateSection';

interface LineOptionsProps {
  form: FormState<LineFormValues>;
  sections: EstimateSection[];
}

export function LineOptions({ form, sections }: LineOptionsProps): ReactElement {
  const { optional, taxPct, sectionId } = form.values;
  return (
    <MoreOptions isInUse={optional || taxPct !== ''}>
      <SwitchRow
        label="Optional line"
        hint="Shown with its price, outside the total"
        {...form.bindField('optional')}
      />
      <FieldRow>
        <NumberField
          label="Line tax %"
          kind="percent"
          placeholder="As estimate"
          {...form.bindField('taxPct')}
        />
        {sections.length > 0 && (
          <SelectField
            label="Section"
            value={sectionId ?? ''}
            options={[
              { value: '', label: 'No section' },
              ...sections.map(({ id, title }) => ({ value: id, label: title })),
            ]}
            onChange={(id) => form.setValues({ sectionId: id || null })}
          />
        )}
      </FieldRow>
    </MoreOptions>
  );
}
