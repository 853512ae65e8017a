import type { LimitName } from '@/rules/limits';

import { createRequiredContext } from './requiredContext';

export const [OpenUpgradeContext, useOpenUpgrade] =
  createRequiredContext<(limit: LimitName) => void>('OpenUpgradeContext');
