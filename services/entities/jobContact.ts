import { hasAppleMaps, openExternalApp } from '@/device/externalApps';
import { UserError } from '@/models/userError';
import type { CustomerDetails } from '@/rules/customers';
import { findDialableNumber } from '@/rules/phoneNumbers';
import { joinLines } from '@/utils/joinLines';

export type ContactKind = 'call' | 'text' | 'email' | 'map';

export interface ContactLink {
  kind: ContactKind;
  url: string;
}

const FAILURE_MESSAGES: Record<ContactKind, string> = {
  call: "The call wasn't started. You can copy the number instead.",
  text: 'No messaging app could be opened. You can copy the number instead.',
  email: 'No e-mail app could be opened. You can copy the address instead.',
  map: 'No maps app could be opened. You can copy the address instead.',
};

/** Returns a link to the device's own app for each detail that `customer` has. */
export function listContactLinks(customer: CustomerDetails): ContactLink[] {
  const links: ContactLink[] = [];
  const number = findDialableNumber(customer.customerPhone);
  if (number) {
    links.push({ kind: 'call', url: `tel:${number}` }, { kind: 'text', url: `sms:${number}` });
  }
  if (customer.customerEmail) {
    const recipient = encodeURIComponent(customer.customerEmail).replace('%40', '@');
    links.push({ kind: 'email', url: `mailto:${recipient}` });
  }
  if (customer.siteAddress) {
    const query = encodeURIComponent(joinLines(customer.siteAddress));
    links.push({ kind: 'map', url: `${hasAppleMaps() ? 'maps://' : 'geo:0,0'}?q=${query}` });
  }
  return links;
}

export async function openContactLink({ kind, url }: ContactLink): Promise<void> {
  try {
    await openExternalApp(url);
  } catch (error) {
    throw new UserError(FAILURE_MESSAGES[kind], { cause: error });
  }
}
