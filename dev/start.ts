import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { exitWithError, waitForShutdownSignal } from '@/server/processLifecycle';

const API_PORT = process.env.PORT || '3000';
const APP_PORT = process.env.APP_PORT || '8081';

function spawnNode(args: string[], environment: Record<string, string>): ChildProcess {
  const env = { ...process.env, ...environment };
  return spawn(process.execPath, args, { env, stdio: 'inherit' });
}

function spawnApi(): ChildProcess {
  const api = spawnNode(['--import', 'tsx', 'dev/server.ts'], { PORT: API_PORT });
  return api.once('exit', (exitCode) => {
    if (exitCode) console.error('The API is not running. The app still works as a guest.\n');
  });
}

function spawnExpo(): ChildProcess {
  return spawnNode([require.resolve('expo/bin/cli'), 'start', '--port', APP_PORT, '--web', 'dev'], {
    EXPO_PUBLIC_DEV_API_PORT: API_PORT,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' }),
  });
}

function printAddresses(): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  const host = `${lanAddress ?? "<this computer's IP address>"}:${APP_PORT}`;
  console.log(`Chalkbid is starting at http://localhost:${APP_PORT}. Press Ctrl-C to stop it.`);
  console.log(`On a phone on the same Wi-Fi, open http://${host}, or exp://${host} in Expo Go.\n`);
}

async function main(): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  printAddresses();
  const [api, expo] = [spawnApi(), spawnExpo()];
  const [apiExit, expoExit] = [once(api, 'exit'), once(expo, 'exit')];

  // In a terminal, Expo reads Ctrl-C as a key press and exits, and no signal is sent.
  await Promise.race([shutdownSignal, expoExit]);
  process.exitCode = expo.exitCode ?? 0;
  api.kill();
  expo.kill();
  await Promise.all([apiExit, expoExit]);
}

main().catch(exitWithError);
