import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { TEST_PASSWORD } from '@/dev/testLogins';
import { createTemporaryDirectory, removeTemporaryDirectories } from '../support/temporaryDirectories';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_STRINGS = [
  TEST_PASSWORD,
  'fake-scanner',
  'previewControls',
  'setFault',
  'High School Yard',
  'better-sqlite3',
];
const FONT_PATHS = [
  '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
  '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf',
  '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf',
  '@expo-google-fonts/roboto-mono/700Bold/RobotoMono_700Bold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
];

function parsePermissions(manifest, { isRemoved }) {
  return (manifest.match(/<uses-permission\s[^>]+>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1])
    .sort();
}

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} bundle from npm run bundle`, () => {
    const { bundle, assets } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')).fileMetadata[platform];
    const bytecode = readFileSync(join('dist', bundle));

    test('is Hermes bytecode under 8 MB', () => {
      assert.match(bundle, /\.hbc$/);
      assert.ok(bytecode.length < MAX_BUNDLE_BYTES, `The bundle has ${bytecode.length} bytes`);
    });

    test('holds the app, and no test login or fake', () => {
      const foundStrings = ['Welcome to Palang', ...DEVELOPMENT_STRINGS].filter((text) => bytecode.includes(text));

      assert.deepEqual(foundStrings, ['Welcome to Palang']);
    });

    test('ships only the fonts in use', () => {
      const expectedPaths = FONT_PATHS.map(
        (path) =>
          `assets/${createHash('md5')
            .update(readFileSync(join('node_modules', path)))
            .digest('hex')}`,
      );

      assert.deepEqual(
        new Set(assets.filter(({ ext }) => /^[ot]tf$/.test(ext)).map(({ path }) => path)),
        new Set(expectedPaths),
      );
    });
  });
}

describe('the generated native projects', () => {
  const projectDirectory = createTemporaryDirectory();
  const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8');
  const listPermissions = (sourceSet, options) =>
    parsePermissions(readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`), options);

  // Prebuild rewrites package.json and the native directories, so it runs on a copy.
  before(() => {
    for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
      cpSync(path, join(projectDirectory, path), { recursive: true });
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
    const prebuildArguments = ['expo', 'prebuild', '--no-install', '--template', './node_modules/expo/template.tgz'];
    execFileSync('npx', prebuildArguments, {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
    });
  });
  after(removeTemporaryDirectories);

  test('leave an Android release only the camera permission', () => {
    assert.deepEqual(listPermissions('main', { isRemoved: false }), ['CAMERA', 'INTERNET']);
    assert.deepEqual(listPermissions('release', { isRemoved: true }), ['ACCESS_NETWORK_STATE', 'INTERNET']);
  });

  test('block the unused permissions that Android libraries add', () => {
    assert.deepEqual(listPermissions('main', { isRemoved: true }), [
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('remove every permission but the camera that an installed library declares', () => {
    const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
    const declaredPermissions = Object.keys(packages)
      .map((packagePath) => join(packagePath, 'android/src/main/AndroidManifest.xml'))
      .filter((manifestPath) => existsSync(manifestPath))
      .flatMap((manifestPath) => parsePermissions(readFileSync(manifestPath, 'utf8'), { isRemoved: false }));
    const removedPermissions = ['main', 'release'].flatMap((sourceSet) =>
      listPermissions(sourceSet, { isRemoved: true }),
    );

    assert.deepEqual(
      declaredPermissions.filter((name) => !removedPermissions.includes(name)),
      ['CAMERA'],
    );
  });

  test('turn off Android cloud backup', () => {
    assert.match(readProjectFile('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
  });

  test('reference the data extraction rules in the Android manifest', () => {
    assert.match(
      readProjectFile('android/app/src/main/AndroidManifest.xml'),
      /android:dataExtractionRules="@xml\/data_extraction_rules"/,
    );
  });

  for (const tagName of ['cloud-backup', 'device-transfer']) {
    test(`exclude every storage domain from Android ${tagName}`, () => {
      const rules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
      const [section] = new RegExp(`<${tagName}>.*</${tagName}>`, 's').exec(rules);

      assert.deepEqual(section.match(/(?<=<exclude domain=")\w+(?=" path="\.")/g), [
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    });
  }

  test('exclude the documents directory from iCloud backup', () => {
    assert.match(readProjectFile('ios/Palang/AppDelegate.swift'), /isExcludedFromBackup = true/);
  });

  test('ask iOS for the camera alone', () => {
    assert.deepEqual(readProjectFile('ios/Palang/Info.plist').match(/NS\w+UsageDescription/g), [
      'NSCameraUsageDescription',
    ]);
  });
});
