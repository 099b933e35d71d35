// What a build is made from, as Expo's own tools work it out.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PUSH_CHANNEL } from '../../utils/choices.js';

const node = (args, env) => spawnSync('node', args, { encoding: 'utf8', env: { ...process.env, ...env } });

const introspect = (API_URL) =>
  node(['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
    API_URL,
    EAS_BUILD: 'true',
    EAS_BUILD_PROFILE: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });

test('a release build refuses an address that it could never reach', () => {
  const { status, stdout, stderr } = introspect('http://shop.example.com');
  expect([status, stdout + stderr]).toEqual([1, expect.stringContaining('https://')]);
});

test("a release build has its own splash screen and channel, and leaves iOS's direction to the app", () => {
  const { ios, _internal } = JSON.parse(introspect('https://shop.example.com').stdout);
  const { colors, manifest } = _internal.modResults.android;
  expect(colors.resources.color).toContainEqual({ $: { name: 'splashscreen_background' }, _: '#0B6B4F' });
  expect(JSON.stringify(manifest)).toContain(
    `default_notification_channel_id","android:value":"${PUSH_CHANNEL}"`,
  );
  expect(JSON.stringify(manifest)).toContain('android.permission.VIBRATE');
  // With this key, expo-localization sets the direction back to the phone's own at every start.
  expect(ios.infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
});

test('a build of the phone app does not export the web app', () => {
  // A copy of the scripts alone has no sources, so any attempt to build fails.
  const folder = mkdtempSync(join(tmpdir(), 'store-owner-scripts-'));
  for (const path of ['scripts', 'package.json']) cpSync(path, join(folder, path), { recursive: true });
  const { status, stderr } = node([join(folder, 'scripts/build.js')], { EAS_BUILD: 'true' });
  rmSync(folder, { recursive: true });
  expect([status, stderr]).toEqual([0, '']);
});
