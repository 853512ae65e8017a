import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createTaskQueue } from '@/utils/taskQueue';

import { createRandomId } from './randomId';
import type { PdfFile } from './share';

// Each print holds a web view with the whole document, so only one runs at a time.
const enqueuePrint = createTaskQueue();

/** Phones only. Prints `html` on `paper` (in points) to a PDF in the cache directory. */
export function printHtmlToFile(
  html: string,
  paper: { width: number; height: number },
  fileName: string,
): Promise<PdfFile> {
  return enqueuePrint(async () => {
    // Without textZoom, Android applies the system's font scale to the document.
    const { uri } = await printToFileAsync({ html, ...paper, textZoom: 100 });
    // A directory for each file: a mail app may still be reading an earlier one of the same name.
    const directory = new Directory(Paths.cache, 'estimates', createRandomId());
    directory.create({ intermediates: true });
    const file = new File(directory, fileName);
    await new File(uri).move(file);
    return { name: fileName, uri: file.uri };
  });
}
