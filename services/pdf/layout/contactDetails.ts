import type { Column } from '../text/typesetter';
import { stackBlocks, type Block } from './blocks';
import type { LayoutContext } from './context';
import { TEXT_STYLES } from './theme';

interface ContactDetails {
  address: string;
  phone: string;
  email: string;
  taxId: string;
}

/** The lines under a company's or customer's name. Empty details take no space. */
export function layoutContactDetails(
  { typesetter, locale }: LayoutContext,
  { address, phone, email, taxId }: ContactDetails,
  column: Column,
): Block {
  const phoneAndEmail = [phone, email].filter(Boolean).join(' · ');
  const fitsOneLine = typesetter.measureWidth([phoneAndEmail], TEXT_STYLES.detail) <= column.width;
  const details = [
    address,
    ...(fitsOneLine ? [phoneAndEmail] : [phone, email]),
    taxId && `${locale.wording.taxId} ${taxId}`,
  ];
  return stackBlocks(
    details.map((text) => typesetter.layoutText(text, TEXT_STYLES.detail, column)),
  );
}
