/** A device's view of the estimate counter. */
export interface EstimateNumbering {
  /** One above the highest sequence number known to be used or reserved on any device. */
  nextEstimateNo: number;
  /** Sequence numbers that the server reserved for this device, ascending. */
  reserved: number[];
  /** The highest next number set in Settings. Reservations below it are dropped. */
  minimum: number;
}

export const INITIAL_NUMBERING: EstimateNumbering = { nextEstimateNo: 1, reserved: [], minimum: 1 };

export function formatEstimateNumber(prefix: string, sequenceNumber: number): string {
  return `${prefix}${String(sequenceNumber).padStart(4, '0')}`;
}

export function peekSequenceNumber(numbering: EstimateNumbering): number {
  return numbering.reserved[0] ?? numbering.nextEstimateNo;
}

export function markSequenceNumberUsed(
  numbering: EstimateNumbering,
  sequenceNumber: number,
): EstimateNumbering {
  return {
    ...numbering,
    nextEstimateNo: Math.max(numbering.nextEstimateNo, sequenceNumber + 1),
    reserved: numbering.reserved.filter((reserved) => reserved !== sequenceNumber),
  };
}

export function raiseMinimumNumber(
  numbering: EstimateNumbering,
  minimum: number,
): EstimateNumbering {
  return {
    nextEstimateNo: Math.max(numbering.nextEstimateNo, minimum),
    reserved: numbering.reserved.filter((reserved) => reserved >= minimum),
    minimum: Math.max(numbering.minimum, minimum),
  };
}
