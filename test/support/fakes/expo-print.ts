import { randomUUID } from 'node:crypto';

import { File, Paths } from './expo-file-system';

/** Make it fail with `printToFileAsync.mockRejectedValueOnce(error)`. */
export const printToFileAsync = jest.fn();

/** The printed file holds the HTML itself, since there is no web view to make a PDF of it. */
export function resetPrinter() {
  printToFileAsync.mockReset().mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, `${randomUUID()}.pdf`);
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
}
