import { access, constants, mkdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getRootCause } from '../errorCauses';

export async function prepareMediaDirectory(mediaDirectory: string): Promise<void> {
  await mkdir(mediaDirectory, { recursive: true, mode: 0o750 });
  await access(mediaDirectory, constants.W_OK);
}

export function getMediaPath(mediaDirectory: string, accountId: string, remoteKey: string): string {
  return path.join(mediaDirectory, accountId, remoteKey);
}

/** Resolves once `bytes` are flushed to disk. A failure leaves no partial file. */
export async function writeMediaFile(filePath: string, bytes: Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o750 });
  try {
    await writeFile(filePath, bytes, { flush: true });
  } catch (error) {
    await rm(filePath, { force: true });
    throw error;
  }
}

export async function isFileComplete(filePath: string, byteCount: number): Promise<boolean> {
  try {
    return (await stat(filePath)).size === byteCount;
  } catch (error) {
    if (getRootCause(error).code === 'ENOENT') return false;
    throw error;
  }
}

export function removeAccountDirectory(mediaDirectory: string, accountId: string): Promise<void> {
  return rm(path.join(mediaDirectory, accountId), { recursive: true, force: true });
}
