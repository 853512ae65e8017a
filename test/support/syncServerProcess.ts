import { fork } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Starts the server on `databaseUrl` in a process of its own. */
export async function forkSyncServer(databaseUrl) {
  const child = fork(path.join(__dirname, 'syncServerEntry.ts'), {
    execArgv: ['--require', 'tsx/cjs'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      MEDIA_DIR: path.join(tmpdir(), 'chalkbid-no-media'),
    },
  });
  const exit = once(child, 'exit');
  const [port] = await once(child, 'message');
  return {
    baseUrl: `http://127.0.0.1:${port}`,
    async readPeakMemoryBytes() {
      child.send('memory');
      return (await once(child, 'message'))[0];
    },
    async killProcess() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
