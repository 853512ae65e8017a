import { useMemo } from 'react';

import { useChildRows } from '@/hooks/core/useRows';
import type { Photo } from '@/models/photo';
import type { PhotoGroup } from '@/services/media/photos';

/** The photos of a group, newest first. */
export function usePhotos({ table, parentId, kind }: PhotoGroup): Photo[] {
  const rows = useChildRows(table, parentId);
  return useMemo(
    () =>
      (rows ?? [])
        .filter((row) => !('kind' in row) || row.kind === kind)
        .sort((a, b) => b.takenAt - a.takenAt || (a.id < b.id ? -1 : 1)),
    [rows, kind],
  );
}
