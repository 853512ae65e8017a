/** Fields that together hold one value, and would contradict each other if restored separately. */
const FIELD_GROUPS = [
  ['stage', 'notWon'],
  ['status', 'jobId', 'borrowerName', 'statusContentHash', 'sentAt'],
  ['discountPct', 'discountAmount'],
  ['depositPct', 'depositAmount'],
  ['taxPct', 'taxEdited'],
  ['qty', 'measurement'],
  ['sectionId', 'sort'],
  ['documentTitle', 'customDocumentTitle'],
  ['taxLabel', 'customTaxLabel'],
];

/** The values in `row` of `field` and of the fields that belong with it. */
export function pickFieldGroup<T extends object>(row: T, field: string): Partial<T> {
  const group = FIELD_GROUPS.find((fields) => fields.includes(field)) ?? [field];
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => group.includes(name)),
  ) as Partial<T>;
}
