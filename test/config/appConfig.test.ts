import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import sharp from 'sharp';

import { dependencies } from '@/package.json';

const API_URL = 'https://api.chalkbid.example';
let config, infoPlist, entitlements, manifest;

beforeAll(() => {
  const output = execFileSync('npm', 'run -s expo -- config --type introspect --json'.split(' '), {
    env: { ...process.env, API_URL },
  });
  config = JSON.parse(output);
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

/** Gradle merges these into the app's manifest, and introspection does not list them. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

test('both platforms have the same identifier', () => {
  expect(config.ios.bundleIdentifier).toBe('com.chalkbid.app');
  expect(config.android.package).toBe('com.chalkbid.app');
});

test('the API address comes from API_URL', () => {
  expect(config.extra.apiUrl).toBe(API_URL);
});

test('the icon is 1024 px and opaque, as the App Store requires', async () => {
  const icon = sharp(config.icon);
  expect(await icon.metadata()).toMatchObject({ format: 'png', width: 1024, height: 1024 });
  expect((await icon.stats()).isOpaque).toBe(true);
});

test('the adaptive icon is 1024 px and has an alpha channel', async () => {
  const metadata = await sharp(config.android.adaptiveIcon.foregroundImage).metadata();
  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: true });
});

test('tablets are supported in every orientation', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBeUndefined();
});

test('an iPhone stays in portrait', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
});

test('iOS has permission texts for the camera and photos only', () => {
  const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(entries)).toEqual({
    NSCameraUsageDescription: 'Chalkbid uses the camera to take photos of your jobs and tools.',
    NSPhotoLibraryUsageDescription:
      'Chalkbid uses the photos you choose for your jobs, tools and logo.',
  });
});

test('iOS has no entitlements or background modes', () => {
  expect(entitlements).toEqual({});
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('neither platform allows plain HTTP to the internet', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
});

test('Android has exactly the permissions that the app uses', () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'com.android.vending.BILLING',
  ]);
});
