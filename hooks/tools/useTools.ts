import { useRows } from '@/hooks/core/useRows';
import type { Tool } from '@/models/tool';
import { compareByName } from '@/rules/names';
import { memoizeByIdentity } from '@/utils/memoize';

const sortTools = memoizeByIdentity((tools: readonly Tool[]) => [...tools].sort(compareByName));

/** Every tool that is not deleted, sorted by name. */
export function useTools(): readonly Tool[] {
  return sortTools(useRows('tools'));
}
