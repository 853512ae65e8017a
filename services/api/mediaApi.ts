import { mediaUploadResponseSchema } from '@/models/media';

import type { HttpClient } from './httpClient';
import { RequestError } from './requestError';

const TRANSFER_TIMEOUT_MS = 120_000;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

/** Resolves to the file's remote key. */
export async function uploadMedia(client: HttpClient, file: Blob): Promise<string> {
  const body = new FormData();
  body.append('file', file);
  const { remoteKey } = await client.sendRequest({
    method: 'POST',
    path: '/media',
    body,
    responseSchema: mediaUploadResponseSchema,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  return remoteKey;
}

export async function downloadMedia(
  client: HttpClient,
  remoteKey: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const body = await client.sendRequest<ArrayBuffer>({
    method: 'GET',
    path: `/media/${remoteKey}`,
    responseType: 'arraybuffer',
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const bytes = new Uint8Array(body);
  // A captive portal responds with 200 too, and its page must not be stored as the image.
  const isImage = [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (!isImage) throw new RequestError('server');
  return bytes;
}
