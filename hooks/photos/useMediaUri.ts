import { useEffect, useState } from 'react';

import { useLocalStore } from '@/context/localStore';
import { getMediaFileUri } from '@/device/mediaFiles';
import { useChildRows } from '@/hooks/core/useRows';
import type { Media } from '@/models/media';
import { ensureMediaFile, mediaConnectionState } from '@/services/media/downloads';
import { createTaskQueue } from '@/utils/taskQueue';

/**
 * Returns the address of a photo or logo: undefined while it loads, and null if its file is not
 * on this device. A missing file is tried again after each sync.
 */
export function useMediaUri(mediaId: string): string | null | undefined {
  const store = useLocalStore();
  const mediaRows = useChildRows('media', mediaId);
  const media = mediaRows?.[0];
  const [result, setResult] = useState<{ mediaId: string; uri: string | null }>();

  useEffect(() => {
    if (!media) return;
    const enqueueTask = createTaskQueue();
    let isFinished = false;

    async function loadUri(row: Media): Promise<void> {
      if (isFinished) return;
      let uri: string | null = null;
      try {
        if (await ensureMediaFile(store, row)) uri = await getMediaFileUri(store.id, row);
      } catch (error) {
        console.error(error);
      }
      if (isFinished) return;
      isFinished = uri !== null;
      setResult({ mediaId: row.id, uri });
    }

    const requestLoad = (): void => void enqueueTask(() => loadUri(media));
    const unsubscribe = mediaConnectionState.subscribe(requestLoad);
    requestLoad();
    return () => {
      isFinished = true;
      unsubscribe();
    };
  }, [store, media]);

  if (mediaRows && !media) return null;
  return result?.mediaId === mediaId ? result.uri : undefined;
}
