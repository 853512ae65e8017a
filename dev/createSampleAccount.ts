// `npm run sample -- [scale]` fills a new account on the server that `npm run dev` is running.
import { randomBytes } from 'node:crypto';

import {
  INITIAL_CHECKPOINT,
  MAX_PAGE_ROWS,
  SYNC_PROTOCOL_VERSION,
  WRITE_ORDER,
} from '@/models/sync';
import { INITIAL_NUMBERING } from '@/rules/estimateNumbers';
import { signUp } from '@/services/api/accountApi';
import { createHttpClient } from '@/services/api/httpClient';
import { sendSyncRequest } from '@/services/api/syncApi';

import { createSampleRows } from './sampleData';

async function createSampleAccount(baseUrl: string, scale: number): Promise<void> {
  const email = `sample-${randomBytes(2).toString('hex')}@example.com`;
  const password = randomBytes(6).toString('hex');
  const { token } = await signUp(createHttpClient({ baseUrl }), { email, password });
  const client = createHttpClient({ baseUrl, token });
  const rows = createSampleRows(scale);

  for (const table of WRITE_ORDER) {
    const tableRows = rows[table] ?? [];
    for (let start = 0; start < tableRows.length; start += MAX_PAGE_ROWS) {
      await sendSyncRequest(client, {
        protocolVersion: SYNC_PROTOCOL_VERSION,
        replicaId: 'sample',
        checkpoint: INITIAL_CHECKPOINT,
        cursor: 0,
        pageSize: 1,
        numbering: { ...INITIAL_NUMBERING, nextEstimateNo: (rows.estimates?.length ?? 0) + 1 },
        rows: { [table]: tableRows.slice(start, start + MAX_PAGE_ROWS) },
      });
    }
  }
  console.log(`Sign in as ${email} with the password ${password}`);
}

void createSampleAccount(
  `http://localhost:${process.env.PORT ?? 3000}`,
  Number(process.argv[2] ?? 1),
);
