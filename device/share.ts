import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

/** In the browser this is a DOM File, so only `name` can be read outside device/. */
export interface PdfFile {
  name: string;
  uri: string;
}

export type ShareResult = 'shared' | 'cancelled';

/** The iPad popover points at the action bar, this far above the bottom of the window. */
const ANCHOR_BOTTOM_OFFSET = 80;

/** Always resolves to 'shared': expo-sharing does not report a cancelled share sheet. */
export async function sharePdfFile(file: PdfFile): Promise<ShareResult> {
  const { width, height } = Dimensions.get('window');
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: file.name,
    anchor: { x: width / 2, y: height - ANCHOR_BOTTOM_OFFSET, width: 1, height: 1 },
  });
  return 'shared';
}
