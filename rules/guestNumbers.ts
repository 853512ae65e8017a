import type { Estimate } from '@/models/estimate';

import {
  formatEstimateNumber,
  markSequenceNumberUsed,
  peekSequenceNumber,
  type EstimateNumbering,
} from './estimateNumbers';

export interface Renumbering {
  estimateId: string;
  oldNumber: string;
  newNumber: string;
}

/** A store's estimates, deleted ones included, and its counter. */
interface NumberedEstimates {
  estimates: Estimate[];
  numbering: EstimateNumbering;
}

/** The higher counter wins, and reservations that the guest's counter has passed are dropped. */
export function joinNumberings(
  account: EstimateNumbering,
  guest: EstimateNumbering,
): EstimateNumbering {
  return {
    nextEstimateNo: Math.max(account.nextEstimateNo, guest.nextEstimateNo),
    reserved: account.reserved.filter((number) => number >= peekSequenceNumber(guest)),
    minimum: Math.max(account.minimum, guest.minimum),
  };
}

function canRenumber(estimate: Estimate): boolean {
  return !estimate.deleted && estimate.status === 'draft' && estimate.sentAt === null;
}

/** A number that is reserved for another device counts as taken: it may be in use offline. */
function isNumberTaken(sequenceNumber: number, account: EstimateNumbering): boolean {
  return sequenceNumber < account.nextEstimateNo && !account.reserved.includes(sequenceNumber);
}

/** A copy left by an interrupted attempt keeps its number, unless only the guest's has been sent. */
function chooseNumberSource(estimate: Estimate, accountCopy: Estimate | undefined): Estimate {
  const isSentByGuestOnly = estimate.sentAt !== null && accountCopy?.sentAt === null;
  return accountCopy && !isSentByGuestOnly ? accountCopy : estimate;
}

/** Returns the guest's estimates as they enter the account, and the joint counter. */
export function renumberGuestEstimates(
  account: NumberedEstimates,
  guest: NumberedEstimates,
  prefix: string,
): NumberedEstimates & { renumberings: Renumbering[] } {
  const accountEstimates = new Map(account.estimates.map((estimate) => [estimate.id, estimate]));
  let numbering = guest.estimates
    .map((estimate) => estimate.sequenceNumber)
    .reduce(markSequenceNumberUsed, joinNumberings(account.numbering, guest.numbering));
  const estimates: Estimate[] = [];
  const renumberings: Renumbering[] = [];

  for (const estimate of [...guest.estimates].sort((a, b) => a.sequenceNumber - b.sequenceNumber)) {
    const accountEstimate = accountEstimates.get(estimate.id);
    let { number, sequenceNumber } = chooseNumberSource(estimate, accountEstimate);
    if (
      !accountEstimate &&
      canRenumber(estimate) &&
      isNumberTaken(sequenceNumber, account.numbering)
    ) {
      sequenceNumber = peekSequenceNumber(numbering);
      number = formatEstimateNumber(prefix, sequenceNumber);
      numbering = markSequenceNumberUsed(numbering, sequenceNumber);
    }
    estimates.push({ ...estimate, number, sequenceNumber });
    if (number !== estimate.number) {
      renumberings.push({ estimateId: estimate.id, oldNumber: estimate.number, newNumber: number });
    }
  }
  return { estimates, numbering, renumberings };
}
