import { useNavigation } from '@react-navigation/native';

import { useLocalStore } from '@/context/localStore';
import { assertCanAddJob } from '@/services/entities/jobs';

/**
 * Returns a press handler that checks the free limit and opens the form for a new job.
 * With `customerJobId`, the form starts with that job's customer.
 */
export function useOpenNewJobForm(customerJobId?: string): () => void {
  const navigation = useNavigation();
  const store = useLocalStore();
  return () => {
    assertCanAddJob(store);
    navigation.navigate('JobForm', customerJobId === undefined ? undefined : { customerJobId });
  };
}
