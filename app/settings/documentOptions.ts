import type { Option } from '@/components/form/fieldProps';
import type { DocumentSettings } from '@/models/company';

type ChoiceName = 'paperSize' | 'documentLanguage' | 'documentTitle' | 'taxLabel';

export const DOCUMENT_OPTIONS: { [Name in ChoiceName]: Option<DocumentSettings[Name]>[] } = {
  paperSize: [
    { value: 'A4', label: 'A4' },
    { value: 'Letter', label: 'Letter' },
  ],
  documentLanguage: [
    { value: 'en-US', label: 'English (US)' },
    { value: 'en-GB', label: 'English (UK)' },
    { value: 'de', label: 'German' },
    { value: 'es', label: 'Spanish' },
    { value: 'fr', label: 'French' },
    { value: 'pl', label: 'Polish' },
  ],
  documentTitle: [
    { value: 'estimate', label: 'Estimate' },
    { value: 'quote', label: 'Quote' },
    { value: 'custom', label: 'My own…' },
  ],
  taxLabel: [
    { value: 'tax', label: 'Tax' },
    { value: 'vat', label: 'VAT' },
    { value: 'gst', label: 'GST' },
    { value: 'custom', label: 'My own…' },
  ],
};
