import type { LocalStore } from '@/store/localStore';

import { createRequiredContext } from './requiredContext';

export const [LocalStoreContext, useLocalStore] =
  createRequiredContext<LocalStore>('LocalStoreContext');
