import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Generates the native projects' text files in a scratch folder. Nothing is compiled.

const app = join(__dirname, '../..');
const modules = join(app, '../../node_modules');
const project = mkdtempSync(join(tmpdir(), 'restbeat-native-'));
const read = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(app, name), join(project, name), { recursive: true });
  }
  symlinkSync(modules, join(project, 'node_modules'), 'junction');
  const template = join(modules, 'expo/template.tgz');
  execFileSync(
    process.execPath,
    [join(modules, 'expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the Android release', () => {
  const manifest = (variant) => read(`android/app/src/${variant}/AndroidManifest.xml`);

  test('asks only for what reminders and haptics need, so not for the internet', () => {
    const tags = [
      ...(manifest('main') + manifest('release')).matchAll(
        /<uses-permission android:name="(.+?)"[^>]*/g,
      ),
    ];
    const removed = tags
      .filter(([tag]) => tag.includes('tools:node="remove"'))
      .map(([, name]) => name);
    expect(tags.map(([, name]) => name).filter((name) => !removed.includes(name))).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
    expect(removed).toContain('com.google.android.c2dm.permission.RECEIVE');
  });

  test('keeps the diary out of the cloud backup', () => {
    expect(manifest('main')).toContain('android:allowBackup="false"');
  });
});

describe('the iOS app', () => {
  test('has no push entitlement', () => {
    expect(read('ios/Restbeat/Restbeat.entitlements')).not.toContain('aps-environment');
  });

  test('keeps the database folder out of iCloud', () => {
    expect(read('ios/Restbeat/AppDelegate.swift')).toMatch(
      /"SQLite"[^}]+isExcludedFromBackup = true/,
    );
  });

  test.each(['en', 'zh-Hans', 'ko'])(
    'declares %s, and explains saving the card in it',
    (language) => {
      expect(read('ios/Restbeat/Info.plist')).toContain(`<string>${language}</string>`);
      expect(read(`ios/Restbeat/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
        'NSPhotoLibraryAddUsageDescription',
      );
    },
  );
});
