import { UserError } from '@/models/userError';
import { peekSequenceNumber, raiseMinimumNumber } from '@/rules/estimateNumbers';
import type { LocalStore } from '@/store/localStore';
import { ESTIMATE_NUMBERING } from '@/store/localValues';

import { writeCompany } from './company';

export interface NumberSettings {
  estimatePrefix: string;
  /** Null keeps the current number. */
  nextNumber: number | null;
}

export function saveNumberSettings(
  store: LocalStore,
  { estimatePrefix, nextNumber }: Partial<NumberSettings>,
): Promise<void> {
  return store.commit(async (transaction) => {
    if (estimatePrefix !== undefined) await writeCompany(transaction, { estimatePrefix });

    const numbering = await transaction.getLocalValue(ESTIMATE_NUMBERING);
    const currentNumber = peekSequenceNumber(numbering);
    if (!nextNumber || nextNumber === currentNumber) return;
    if (nextNumber < currentNumber) {
      throw new UserError(`Numbers are never reused. Enter ${currentNumber} or higher.`);
    }
    await transaction.setLocalValue(ESTIMATE_NUMBERING, raiseMinimumNumber(numbering, nextNumber));
  });
}
