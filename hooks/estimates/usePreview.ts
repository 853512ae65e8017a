import { useEffect, useState } from 'react';

import { useLocalStore } from '@/context/localStore';
import { sharePdfFile, type PdfFile } from '@/device/share';
import { useBusyState } from '@/hooks/core/useBusyState';
import {
  createDocumentSnapshot,
  type DocumentSnapshot,
} from '@/services/entities/estimateDocument';
import { renderPdfFile, renderPreview, sendSnapshot } from '@/services/sending';
import type { LocalStore } from '@/store/localStore';
import { describeError } from '@/utils/errors';

import { announceStatusChange } from './useStatusActions';

interface Preview {
  snapshot: DocumentSnapshot;
  html: string;
  /** Rendered ahead, because a browser shares only straight after a tap. Null if that failed. */
  pendingFile: Promise<PdfFile | null>;
}

interface PreviewControls {
  preview: Preview | null;
  errorMessage: string | null;
  retryPreview: () => void;
  isSharing: boolean;
  /** Resolves to true if the estimate was marked sent. Sharing a sent version changes nothing. */
  sharePreview: () => Promise<boolean>;
}

async function loadPreview(
  store: LocalStore,
  estimateId: string,
  versionId?: string,
): Promise<Preview> {
  const snapshot = versionId
    ? await store.read((reader) => reader.requireRow('sentVersions', versionId))
    : await createDocumentSnapshot(store, estimateId);
  const html = await renderPreview(store, snapshot.document);
  // The timeout lets the preview paint before the file takes the JavaScript thread.
  const pendingFile = new Promise((resolve) => setTimeout(resolve, 100))
    .then(() => renderPdfFile(store, snapshot.document))
    .catch(() => null);
  return { snapshot, html, pendingFile };
}

/** Previews the sent version `versionId`, or without one the estimate as it is now. */
export function usePreview(estimateId: string, versionId?: string): PreviewControls {
  const store = useLocalStore();
  const [preview, setPreview] = useState<Preview | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSharing, runWhileSharing] = useBusyState();
  const hasFailed = errorMessage !== null;

  useEffect(() => {
    if (hasFailed) return;
    loadPreview(store, estimateId, versionId).then(setPreview, (error: unknown) =>
      setErrorMessage(describeError(error)),
    );
  }, [store, estimateId, versionId, hasFailed]);

  async function shareFile({ snapshot, pendingFile }: Preview): Promise<boolean> {
    const file = (await pendingFile) ?? (await renderPdfFile(store, snapshot.document));
    if (versionId) {
      await sharePdfFile(file);
      return false;
    }
    const change = await sendSnapshot(store, snapshot, file);
    if (change) announceStatusChange(store, 'Marked as sent', change);
    return change !== null;
  }

  return {
    preview,
    errorMessage,
    retryPreview: () => setErrorMessage(null),
    isSharing,
    sharePreview: async () => preview !== null && runWhileSharing(() => shareFile(preview)),
  };
}
