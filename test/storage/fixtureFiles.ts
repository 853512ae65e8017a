import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export function getFixturePath(...segments) {
  return path.resolve('test/fixtures', ...segments);
}

export function listFixtureReleases() {
  return readdirSync(getFixturePath()).filter((name) => !name.startsWith('.'));
}

export function readFixtureJson(release, fileName) {
  return JSON.parse(readFileSync(getFixturePath(release, fileName), 'utf8'));
}

/** Throws if the file exists, because the fixtures of a release are frozen. */
export function writeFixtureFile(release, fileName, content) {
  const filePath = getFixturePath(release, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content, { flag: 'wx' });
}

export function writeFixtureJson(release, fileName, value) {
  writeFixtureFile(release, fileName, `${JSON.stringify(value, null, 2)}\n`);
}
