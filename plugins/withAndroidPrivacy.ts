import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

const RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const RULES_FILE = { path: `app/src/main/res/xml/${RESOURCE_NAME}.xml`, contents: DATA_EXTRACTION_RULES };

/** Writes `contents` to `path`, which is relative to the generated Android project. */
const withAndroidFile: ConfigPlugin<{ path: string; contents: string }> = (config, { path, contents }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputPath = join(modConfig.modRequest.platformProjectRoot, path);
      await mkdir(dirname(outputPath), { recursive: true });
      await writeFile(outputPath, contents);
      return modConfig;
    },
  ]);

/**
 * Removes network access from Android release builds, so that the scanner's ML Kit cannot send usage data.
 * `android.blockedPermissions` would also disconnect debug builds from Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, { path: 'app/src/release/AndroidManifest.xml', contents: RELEASE_MANIFEST });

/** From Android 12, `allowBackup: false` stops cloud backups but not device-to-device transfers. */
const withAndroidBackupExclusion: ConfigPlugin = (config) =>
  withAndroidManifest(withAndroidFile(config, RULES_FILE), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

const withAndroidPrivacy: ConfigPlugin = (config) => withAndroidBackupExclusion(withOfflineRelease(config));

export default withAndroidPrivacy;
