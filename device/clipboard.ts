import { setStringAsync } from 'expo-clipboard';

import { UserError } from '@/models/userError';

export async function copyText(text: string): Promise<void> {
  // Only a browser can refuse, and it does so by resolving to false.
  const isCopied = await setStringAsync(text);
  if (!isCopied) throw new UserError('Copying is blocked. Allow clipboard access and try again.');
}
