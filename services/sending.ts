import { sharePdfFile, type PdfFile } from '@/device/share';
import type { EstimateDocument } from '@/models/estimateDocument';
import { UserError } from '@/models/userError';
import type { LocalStore } from '@/store/localStore';

import type { DocumentSnapshot } from './entities/estimateDocument';
import { markEstimateSent, type StatusChange } from './entities/estimateStatus';
import { loadDocumentLogo } from './media/logo';
import type * as PdfEngine from './pdf';

/** Fetches the PDF code and fonts while there is a connection. Rendering retries after a failure. */
export function preloadPdfEngine(): void {
  import('./pdf').then((engine) => engine.preparePdfEngine()).catch(() => undefined);
}

async function runPdfEngine<T>(
  store: LocalStore,
  { company }: EstimateDocument,
  render: (engine: typeof PdfEngine, logo: PdfEngine.DocumentLogo | null) => Promise<T>,
): Promise<T> {
  const logo = company.logoId === null ? null : await loadDocumentLogo(store, company.logoId);
  try {
    return await render(await import('./pdf'), logo);
  } catch (cause) {
    throw new UserError("The PDF couldn't be made. Your estimate is saved. Please try again.", {
      cause,
    });
  }
}

export function renderPreview(store: LocalStore, document: EstimateDocument): Promise<string> {
  return runPdfEngine(store, document, (engine, logo) => engine.renderPreviewHtml(document, logo));
}

export function renderPdfFile(store: LocalStore, document: EstimateDocument): Promise<PdfFile> {
  return runPdfEngine(store, document, (engine, logo) => engine.createPdfFile(document, logo));
}

/** Shares `file`, the PDF of `snapshot`, then marks the estimate sent. Null if the user cancels. */
export async function sendSnapshot(
  store: LocalStore,
  snapshot: DocumentSnapshot,
  file: PdfFile,
): Promise<StatusChange | null> {
  const shareResult = await sharePdfFile(file);
  return shareResult === 'shared' ? markEstimateSent(store, snapshot) : null;
}
