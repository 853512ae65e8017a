import type { DocumentLanguage } from '@/models/company';

/** The app's own units in each language. Abbreviations avoid plural forms. */
const UNIT_NAMES = new Map<string, Partial<Record<DocumentLanguage, string>>>([
  ['h', { de: 'Std.', pl: 'godz.' }],
  ['day', { de: 'Tg.', es: 'jorn.', fr: 'j', pl: 'dn.' }],
  ['pcs', { de: 'Stk.', es: 'ud.', fr: 'u', pl: 'szt.' }],
  ['job', { de: 'psch.', es: 'p. a.', fr: 'forf.', pl: 'usł.' }],
  ['box', { de: 'Pkg.', es: 'caj.', fr: 'bte', pl: 'opak.' }],
  ['roll', { de: 'Rol.', es: 'rol.', fr: 'rlx', pl: 'rol.' }],
  ['sheet', { de: 'Pl.', es: 'pl.', fr: 'plq', pl: 'ark.' }],
  ['set', { de: 'Satz', es: 'jgo.', fr: 'ens.', pl: 'kpl.' }],
  ['point', { de: 'Pkt.', es: 'pto.', fr: 'pt', pl: 'pkt' }],
]);

/** Any other unit prints as typed. */
export function translateUnit(unit: string, language: DocumentLanguage): string {
  return UNIT_NAMES.get(unit)?.[language] ?? unit;
}
