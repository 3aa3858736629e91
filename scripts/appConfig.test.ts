import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import arabic from '../apps/phone/assets/ar.json' with { type: 'json' };

let infoPlist: string;
let manifest: string;

// Prebuild edits the project that it runs in, so it gets a copy.
beforeAll(() => {
  mkdirSync('.data', { recursive: true });
  const copy = mkdtempSync('.data/prebuild-');
  for (const entry of ['app.json', 'package.json', 'assets'])
    cpSync(path.join('apps/phone', entry), path.join(copy, entry), { recursive: true });

  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  infoPlist = readFileSync(path.join(copy, 'ios/Studio/Info.plist'), 'utf8');
  manifest = readFileSync(path.join(copy, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  rmSync(copy, { recursive: true });
});

function permissionReasonsIn(text: string) {
  // The development client's plugin adds this one, and strips it again from release builds.
  return text
    .match(/NS\w+UsageDescription/g)
    .filter((key) => key !== 'NSLocalNetworkUsageDescription')
    .sort();
}

test('iOS asks only for the permissions whose reason is translated', () => {
  expect(permissionReasonsIn(infoPlist)).toEqual(permissionReasonsIn(JSON.stringify(arabic)));
});

test("no reason is a library's stock sentence", () => {
  expect(infoPlist).not.toContain('Allow $(PRODUCT_NAME)');
});

test("Android's manifest asks only for the permissions in use", () => {
  const requests = manifest
    .match(/<uses-permission [^>]+>/g)
    .filter((request) => !request.includes('tools:node="remove"'));

  expect(requests.map((request) => /android\.permission\.(\w+)/.exec(request)[1]).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Android does not copy the app's data into backups", () => {
  expect(manifest).toContain('android:allowBackup="false"');
});
