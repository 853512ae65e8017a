import type { StackParams } from '@/app/navigation/types';
import { createRandomId } from '@/device/randomId';

/** The editor's params for a new estimate. Nothing is stored until its first edit. */
export function createNewEstimateParams(jobId: string): StackParams['EstimateEditor'] {
  return { estimateId: createRandomId(), jobId };
}
