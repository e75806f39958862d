import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { version as packageVersion } from '../../package.json';
import withOfflineRelease from '../../plugins/withOfflineRelease';

const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('the app is Woolsage, in portrait, at the package version', () => {
  expect(config).toMatchObject({ name: 'Woolsage', orientation: 'portrait', version: packageVersion });
});

test('every asset that the config names exists', () => {
  const assetPaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);

  expect(assetPaths.filter((assetPath) => !existsSync(assetPath))).toEqual([]);
});

test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('Android removes %s', (permissionName) => {
  const declarations = manifest['uses-permission'].filter(({ $ }) =>
    $['android:name'].endsWith(permissionName),
  );

  expect(declarations).toMatchObject([{ $: { 'tools:node': 'remove' } }]);
});

test('Android backup is disabled', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS declares no microphone use', () => {
  expect(infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
});

test.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
  '%s is in three languages',
  (key) => {
    const texts = Object.values(config.locales).map(
      (localePath) => JSON.parse(readFileSync(localePath, 'utf8')).ios[key],
    );

    expect(texts).toEqual([infoPlist[key], expect.stringContaining('毛线'), expect.stringContaining('毛線')]);
  },
);

test('the config applies withOfflineRelease', () => {
  expect(config.plugins).toContain('./plugins/withOfflineRelease');
});

test.each(['INTERNET', 'ACCESS_NETWORK_STATE'])(
  'the Android release manifest removes %s',
  async (permissionName) => {
    const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'woolsage-'));
    const pluginConfig = withOfflineRelease({ name: 'Woolsage' });

    await pluginConfig.mods.android.dangerous({ ...pluginConfig, modRequest: { platformProjectRoot } });
    const releaseManifest = readFileSync(
      path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
      'utf8',
    );
    rmSync(platformProjectRoot, { recursive: true });

    expect(releaseManifest).toContain(`"android.permission.${permissionName}" tools:node="remove"`);
  },
);
