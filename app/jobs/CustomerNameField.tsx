import type { ReactElement } from 'react';

import { AppButton } from '@/components/buttons/AppButton';
import { Touchable } from '@/components/buttons/Touchable';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/context/theme';
import type { FormState } from '@/hooks/core/useFormState';
import { useCustomerSuggestions } from '@/hooks/jobs/useCustomerSuggestions';
import type { Job, JobDetails } from '@/models/job';
import type { Customer } from '@/rules/customers';
import { radius, space } from '@/styles/tokens';
import { joinLines } from '@/utils/joinLines';

interface CustomerNameFieldProps {
  form: FormState<JobDetails>;
  editedJob: Job | undefined;
}

/** One or two lines that tell `customer` from another with the same name. */
function describeCustomer({ details, jobs }: Customer): string[] {
  const lines = [
    joinLines(details.siteAddress || details.billingAddress),
    details.customerPhone || details.customerEmail || details.customerTaxId,
  ].filter(Boolean);
  return lines.length > 0 ? lines : [`Last job: ${jobs[0]?.title}`];
}

export function CustomerNameField({ form, editedJob }: CustomerNameFieldProps): ReactElement {
  const styles = useStyles();
  const suggestions = useCustomerSuggestions(form, editedJob);
  return (
    <Column gap="xs">
      <TextField
        label="Customer name"
        autoCapitalize="words"
        autoCorrect={false}
        {...form.bindField('customerName', 'customerPhone')}
        onChange={suggestions.changeName}
      />
      {suggestions.customers.map((customer) => (
        <Touchable
          key={customer.jobs[0]?.id}
          accessibilityHint="Fills in this customer's details"
          onPress={() => suggestions.chooseCustomer(customer)}
          style={styles.suggestion}
        >
          <Icon name="history" size={20} />
          <Column fill>
            <AppText variant="strong" numberOfLines={1}>
              {customer.details.customerName}
            </AppText>
            {describeCustomer(customer).map((line, index) => (
              <AppText key={index} variant="detail" tone="muted" numberOfLines={1}>
                {line}
              </AppText>
            ))}
          </Column>
        </Touchable>
      ))}
      {suggestions.hasMore && (
        <AppButton variant="link" label="More customers" onPress={suggestions.showMore} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
}));
