import type { ReactElement } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Inline } from '@/components/layout/Inline';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { copyText } from '@/device/clipboard';
import { showToast } from '@/hooks/core/toast';
import type { Job } from '@/models/job';
import type { CustomerDetails } from '@/rules/customers';

import { ContactButtons } from './ContactButtons';

interface Detail {
  field: keyof CustomerDetails;
  icon: IconName;
  /** Completes "Copy …". */
  noun: string;
  /** Shown where the icon alone does not explain the value. */
  caption?: string;
}

const DETAILS: Detail[] = [
  { field: 'customerName', icon: 'person', noun: 'name' },
  { field: 'customerPhone', icon: 'call', noun: 'phone number' },
  { field: 'customerEmail', icon: 'mail', noun: 'e-mail address' },
  { field: 'siteAddress', icon: 'place', noun: 'site address' },
  {
    field: 'billingAddress',
    icon: 'receipt-long',
    noun: 'billing address',
    caption: 'Billing address',
  },
  { field: 'customerTaxId', icon: 'badge', noun: 'tax ID', caption: 'Tax ID' },
];

function CopyableRow({ detail, value }: { detail: Detail; value: string }): ReactElement {
  async function copyValue(): Promise<void> {
    await copyText(value);
    showToast(`Copied the ${detail.noun}`);
  }

  return (
    <Inline gap="md">
      <Icon name={detail.icon} size={20} />
      <Column fill>
        {detail.caption !== undefined && (
          <AppText variant="detail" tone="muted">
            {detail.caption}
          </AppText>
        )}
        <AppText variant={detail.field === 'customerName' ? 'strong' : 'body'} selectable>
          {value}
        </AppText>
      </Column>
      <IconButton
        icon="content-copy"
        tone="muted"
        label={`Copy ${detail.noun}`}
        onPress={copyValue}
      />
    </Inline>
  );
}

export function CustomerSection({ job }: { job: Job }): ReactElement {
  return (
    <Section title="Customer">
      <Card>
        {DETAILS.filter(({ field }) => job[field] !== '').map((detail) => (
          <CopyableRow key={detail.field} detail={detail} value={job[detail.field]} />
        ))}
        <ContactButtons job={job} />
      </Card>
    </Section>
  );
}
