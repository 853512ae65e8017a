import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { waitUntil } from './waitUntil';

/** Runs a server entry point as its own process, on a free port, with no inherited settings. */
export function spawnServerProcess(
  settings: Record<string, string>,
  entryPoint = 'server/main.ts',
) {
  const inheritedEntries = Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|USER|TMPDIR|PG\w+)$/.test(name),
  );
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    cwd: path.join(__dirname, '../..'),
    env: { ...Object.fromEntries(inheritedEntries), PORT: '0', ...settings },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode: Promise<number | null> = once(child, 'close').then(([code]) => code);

  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,
    async waitUntilListening() {
      const port = await waitUntil(() => {
        if (child.exitCode !== null) throw new Error(`The server process exited:\n${output}`);
        return /(?:"port":|localhost:)(\d+)/.exec(output)?.[1];
      });
      return { baseUrl: `http://127.0.0.1:${port}` };
    },
    /** Sends `signal`, and resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
