import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function getChromiumLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-quic'] };
}

/** Adds a synthetic camera, to which access is denied until a test grants it. */
export function getCameraLaunchOptions() {
  const options = getChromiumLaunchOptions();
  const cameraArgs = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
  return { ...options, args: [...options.args, ...cameraArgs] };
}
