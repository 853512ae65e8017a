import { readDocumentHtml } from '../readDocumentHtml';
import { File } from './expo-file-system';

/** `{ name, text, pages, imageUris }` for each file that reached the share sheet. */
export const sharedFiles = [];

/** Make it fail with `shareAsync.mockRejectedValueOnce(error)`. */
export const shareAsync = jest.fn();

export function resetSharing() {
  sharedFiles.length = 0;
  shareAsync.mockReset().mockImplementation(async (uri) => {
    const file = new File(uri);
    sharedFiles.push({ name: file.name, ...readDocumentHtml(await file.text()) });
  });
}
