let collator: Intl.Collator | undefined;

interface NamedItem {
  id: string;
  name: string;
}

/** Alphabetical order in the device's language, with "Drill 2" before "Drill 10". */
export function compareByName(left: NamedItem, right: NamedItem): number {
  collator ??= new Intl.Collator(undefined, { numeric: true });
  return collator.compare(left.name, right.name) || (left.id < right.id ? -1 : 1);
}
