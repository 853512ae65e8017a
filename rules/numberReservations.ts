import { MAX_SEQUENCE_NUMBER } from '@/models/estimate';
import { RESERVED_NUMBER_COUNT } from '@/models/sync';

import { raiseMinimumNumber, type EstimateNumbering } from './estimateNumbers';

/** Forgetting an older grant leaves a gap in the numbers at worst. */
const MAX_GRANT_COUNT = 20;

/** Numbers that were sent to a replica, which has not yet shown that it received them. */
export interface NumberGrant {
  replicaId: string;
  numbers: number[];
}

interface AccountNumbering {
  nextEstimateNo: number;
  minimumEstimateNo: number;
  numberGrants: NumberGrant[];
}

/** Tops a replica up to RESERVED_NUMBER_COUNT. A grant whose reply was lost is sent again. */
export function reserveNumbers(
  account: AccountNumbering,
  replicaId: string,
  device: EstimateNumbering,
): { account: AccountNumbering; granted: EstimateNumbering } {
  const minimum = Math.max(account.minimumEstimateNo, device.minimum);
  let nextEstimateNo = Math.max(account.nextEstimateNo, device.nextEstimateNo, minimum);
  const heldCount = device.reserved.filter((number) => number >= minimum).length;
  const missingCount = RESERVED_NUMBER_COUNT - heldCount;

  const previousGrant = account.numberGrants.find((grant) => grant.replicaId === replicaId);
  // Applying a grant raises the device's `nextEstimateNo` above all of its numbers.
  const numbers = (previousGrant?.numbers ?? [])
    .filter((number) => number >= Math.max(device.nextEstimateNo, minimum))
    .slice(0, missingCount);
  while (numbers.length < missingCount && nextEstimateNo <= MAX_SEQUENCE_NUMBER) {
    numbers.push(nextEstimateNo);
    nextEstimateNo += 1;
  }

  const grants = account.numberGrants.filter((grant) => grant !== previousGrant);
  if (numbers.length > 0) grants.push({ replicaId, numbers });
  const numberGrants = grants.slice(-MAX_GRANT_COUNT);
  return {
    account: { nextEstimateNo, minimumEstimateNo: minimum, numberGrants },
    granted: { nextEstimateNo, reserved: numbers, minimum },
  };
}

/** Applies a reply, without the numbers that the device took while its request was in flight. */
export function applyGrantedNumbers(
  device: EstimateNumbering,
  granted: EstimateNumbering,
): EstimateNumbering {
  const unusedNumbers = granted.reserved.filter((number) => number >= device.nextEstimateNo);
  const numbering = {
    nextEstimateNo: Math.max(device.nextEstimateNo, granted.nextEstimateNo),
    reserved: [...device.reserved, ...unusedNumbers],
    minimum: device.minimum,
  };
  return raiseMinimumNumber(numbering, granted.minimum);
}
