import type { DocumentLanguage } from '@/models/company';

/** Every fixed text on the customer's document. */
export interface Wording {
  titles: { estimate: string; quote: string };
  taxLabels: { tax: string; vat: string; gst: string };
  revision: string;
  issueDate: string;
  validUntil: string;
  taxId: string;
  customer: string;
  job: string;
  totalAmount: string;
  lineNumber: string;
  description: string;
  quantity: string;
  unitPrice: string;
  amount: string;
  lineTypes: { labor: string; material: string };
  optionalLine: string;
  untitledSection: string;
  continued: string;
  subtotal: string;
  discount: string;
  /** Precedes the taxable amount, as in "VAT 20% on £100.00". */
  taxBasePreposition: string;
  total: string;
  deposit: string;
  balance: string;
  note: string;
  terms: string;
  acceptance: string;
  signature: string;
  signatureDate: string;
  freePlanFooter: string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}

const US_ENGLISH: Wording = {
  titles: { estimate: 'Estimate', quote: 'Quote' },
  taxLabels: { tax: 'Tax', vat: 'VAT', gst: 'GST' },
  revision: 'Rev',
  issueDate: 'Issue date',
  validUntil: 'Valid until',
  taxId: 'Tax ID',
  customer: 'Prepared for',
  job: 'Job',
  totalAmount: 'Total amount',
  lineNumber: '#',
  description: 'Description',
  quantity: 'Qty',
  unitPrice: 'Unit price',
  amount: 'Amount',
  lineTypes: { labor: 'Labor', material: 'Material' },
  optionalLine: 'Optional, not included in the total',
  untitledSection: 'General',
  continued: 'continued',
  subtotal: 'Subtotal',
  discount: 'Discount',
  taxBasePreposition: 'on',
  total: 'Total',
  deposit: 'Deposit',
  balance: 'Balance',
  note: 'Note',
  terms: 'Terms',
  acceptance: 'Accepted by the customer',
  signature: 'Signature',
  signatureDate: 'Date',
  freePlanFooter: 'Made with the free plan of Chalkbid',
  formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
};

const GERMAN: Wording = {
  titles: { estimate: 'Kostenvoranschlag', quote: 'Angebot' },
  taxLabels: { tax: 'Steuer', vat: 'MwSt.', gst: 'GST' },
  revision: 'Rev.',
  issueDate: 'Datum',
  validUntil: 'Gültig bis',
  taxId: 'St.-Nr./USt-IdNr.',
  customer: 'Erstellt für',
  job: 'Bauvorhaben',
  totalAmount: 'Gesamtbetrag',
  lineNumber: 'Pos.',
  description: 'Beschreibung',
  quantity: 'Menge',
  unitPrice: 'Einzelpreis',
  amount: 'Betrag',
  lineTypes: { labor: 'Arbeitsleistung', material: 'Material' },
  optionalLine: 'Optional, nicht im Gesamtbetrag enthalten',
  untitledSection: 'Allgemein',
  continued: 'Fortsetzung',
  subtotal: 'Zwischensumme',
  discount: 'Rabatt',
  taxBasePreposition: 'auf',
  total: 'Gesamtbetrag',
  deposit: 'Anzahlung',
  balance: 'Restbetrag',
  note: 'Hinweis',
  terms: 'Bedingungen',
  acceptance: 'Auftrag erteilt',
  signature: 'Unterschrift',
  signatureDate: 'Datum',
  freePlanFooter: 'Erstellt mit der Gratisversion von Chalkbid',
  formatPageNumber: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
};

const SPANISH: Wording = {
  titles: { estimate: 'Presupuesto', quote: 'Cotización' },
  taxLabels: { tax: 'Impuesto', vat: 'IVA', gst: 'GST' },
  revision: 'Rev.',
  issueDate: 'Fecha de emisión',
  validUntil: 'Validez hasta',
  taxId: 'ID fiscal',
  customer: 'Cliente',
  job: 'Obra',
  totalAmount: 'Importe total',
  lineNumber: 'N.º',
  description: 'Descripción',
  quantity: 'Cantidad',
  unitPrice: 'Precio unit.',
  amount: 'Importe',
  lineTypes: { labor: 'Mano de obra', material: 'Material' },
  optionalLine: 'Opcional, no incluido en el total',
  untitledSection: 'General',
  continued: 'continuación',
  subtotal: 'Subtotal',
  discount: 'Descuento',
  taxBasePreposition: 'sobre',
  total: 'Total',
  deposit: 'Anticipo',
  balance: 'Saldo pendiente',
  note: 'Nota',
  terms: 'Condiciones',
  acceptance: 'Aceptación del cliente',
  signature: 'Firma',
  signatureDate: 'Fecha',
  freePlanFooter: 'Creado con el plan gratuito de Chalkbid',
  formatPageNumber: (pageNumber, pageCount) => `Página ${pageNumber} de ${pageCount}`,
};

const FRENCH: Wording = {
  titles: { estimate: 'Devis', quote: 'Offre de prix' },
  taxLabels: { tax: 'Taxe', vat: 'TVA', gst: 'TPS' },
  revision: 'Rév.',
  issueDate: 'Date d’émission',
  validUntil: 'Valable jusqu’au',
  taxId: 'Identifiant fiscal',
  customer: 'Client',
  job: 'Chantier',
  totalAmount: 'Montant total',
  lineNumber: 'N°',
  description: 'Désignation',
  quantity: 'Qté',
  unitPrice: 'Prix unitaire',
  amount: 'Montant',
  lineTypes: { labor: 'Main-d’œuvre', material: 'Fournitures' },
  optionalLine: 'En option, non compris dans le total',
  untitledSection: 'Général',
  continued: 'suite',
  subtotal: 'Sous-total',
  discount: 'Remise',
  taxBasePreposition: 'sur',
  total: 'Total',
  deposit: 'Acompte',
  balance: 'Solde',
  note: 'Remarque',
  terms: 'Conditions',
  acceptance: 'Bon pour accord',
  signature: 'Signature',
  signatureDate: 'Date',
  freePlanFooter: 'Créé avec la version gratuite de Chalkbid',
  formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} sur ${pageCount}`,
};

const POLISH: Wording = {
  titles: { estimate: 'Kosztorys', quote: 'Oferta' },
  taxLabels: { tax: 'Podatek', vat: 'VAT', gst: 'GST' },
  revision: 'Wersja',
  issueDate: 'Data wystawienia',
  validUntil: 'Termin ważności',
  taxId: 'NIP',
  customer: 'Klient',
  job: 'Zlecenie',
  totalAmount: 'Łączna kwota',
  lineNumber: 'Lp.',
  description: 'Opis',
  quantity: 'Ilość',
  unitPrice: 'Cena jedn.',
  amount: 'Wartość',
  lineTypes: { labor: 'Robocizna', material: 'Materiał' },
  optionalLine: 'Opcja, niewliczona do sumy',
  untitledSection: 'Ogólne',
  continued: 'ciąg dalszy',
  subtotal: 'Suma',
  discount: 'Rabat',
  taxBasePreposition: 'od',
  total: 'Razem',
  deposit: 'Zaliczka',
  balance: 'Pozostała kwota',
  note: 'Uwagi',
  terms: 'Warunki',
  acceptance: 'Akceptacja klienta',
  signature: 'Podpis',
  signatureDate: 'Data',
  freePlanFooter: 'Utworzono w bezpłatnej wersji Chalkbid',
  formatPageNumber: (pageNumber, pageCount) => `Strona ${pageNumber} z ${pageCount}`,
};

export const WORDING: Record<DocumentLanguage, Wording> = {
  'en-US': US_ENGLISH,
  'en-GB': { ...US_ENGLISH, lineTypes: { labor: 'Labour', material: 'Material' } },
  de: GERMAN,
  es: SPANISH,
  fr: FRENCH,
  pl: POLISH,
};
