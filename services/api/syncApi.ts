import { syncReplySchema, type SyncReply, type SyncRequest } from '@/models/sync';

import type { HttpClient } from './httpClient';

const SYNC_TIMEOUT_MS = 60_000;

export function sendSyncRequest(client: HttpClient, request: SyncRequest): Promise<SyncReply> {
  return client.sendRequest({
    method: 'POST',
    path: '/sync',
    body: request,
    responseSchema: syncReplySchema,
    timeoutMs: SYNC_TIMEOUT_MS,
  });
}
