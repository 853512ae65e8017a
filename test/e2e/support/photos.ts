import { describeImage } from '@/test/support/images';

import { pressButtons } from './actions';

/** Presses the buttons `names`, the last of which opens the file chooser, and picks `buffer`. */
export async function pickFile(page, names, buffer, mimeType = 'image/jpeg') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, ...names);
  await (await fileChooser).setFiles({ name: 'picture', mimeType, buffer });
}

/** Describes the file behind the image inside `locator`. */
export async function describeShownImage(locator) {
  const bytes = await locator.locator('img').evaluate(async (image) => {
    await image.decode();
    return new Uint8Array(await (await fetch(image.src)).arrayBuffer());
  });
  return describeImage(bytes);
}
