/// <reference types="node" />
import {
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

// Only the release loses the permission, since a debug build loads its code over the network.
const RELEASE_MANIFEST = `<manifest
    xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const LAUNCH_LINE = '    let delegate = ReactNativeDelegate()';

// Documents/SQLite is where expo-sqlite keeps its databases.
const EXCLUDE_FROM_ICLOUD = `    var diaryFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var diaryValues = URLResourceValues()
    diaryValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: diaryFolder, withIntermediateDirectories: true)
    try? diaryFolder.setResourceValues(diaryValues)

`;

const withoutInternetInRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);

const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents.replace(EXCLUDE_FROM_ICLOUD, '');
    if (!source.includes(LAUNCH_LINE)) {
      throw new Error(
        'AppDelegate has changed, so the diary cannot be kept out of iCloud backups.',
      );
    }
    mod.modResults.contents = source.replace(LAUNCH_LINE, EXCLUDE_FROM_ICLOUD + LAUNCH_LINE);
    return mod;
  });

const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** List it before expo-notifications, whose push entitlement it removes: mods run last to first. */
const withDiaryOnDevice: ConfigPlugin = (config) =>
  withPlugins(config, [withoutInternetInRelease, withoutICloudBackup, withoutPush]);

export default withDiaryOnDevice;
