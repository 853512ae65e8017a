import type { ShareResult } from './share';

export type PdfFile = File;

/** Safari reads the object URL only after the user confirms the download. */
const OBJECT_URL_LIFETIME_MS = 5 * 60_000;

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Opens the share sheet, or downloads `file` where the browser cannot or may not open one. */
export async function sharePdfFile(file: PdfFile): Promise<ShareResult> {
  const shareData = { files: [file] };
  if (navigator.canShare?.(shareData)) {
    try {
      await navigator.share(shareData);
      return 'shared';
    } catch (error) {
      const errorName = error instanceof DOMException ? error.name : null;
      if (errorName === 'AbortError') return 'cancelled';
      // NotAllowedError means that the tap's activation expired. A download needs none.
      if (errorName !== 'NotAllowedError') throw error;
    }
  }
  downloadFile(file);
  return 'shared';
}
