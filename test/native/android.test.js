import { name as appName } from '../../app.json';
import { dependencies, version } from '../../package.json';
import { findCaptures, hasFile, readText } from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';
const DECLARED_PERMISSION = /android\.permission\.(\w+)"/g;
const REMOVED_PERMISSION = /android\.permission\.(\w+)"\s+tools:node="remove"/g;

// Notifee 9.1.8 declares these in its prebuilt app.notifee:core archive.
const NOTIFEE_CORE_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

const buildScript = readText('android/app/build.gradle');
const mainManifest = readText(`${SOURCE_DIRECTORY}/AndroidManifest.xml`);

test('the release manifests leave only the permissions that the app uses', () => {
  const libraryManifests = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(hasFile)
    .map(readText);
  const releaseManifest = readText(
    'android/app/src/release/AndroidManifest.xml',
  );
  const manifests = [mainManifest, releaseManifest, ...libraryManifests].join(
    '\n',
  );

  const permissions = new Set([
    ...NOTIFEE_CORE_PERMISSIONS,
    ...findCaptures(manifests, DECLARED_PERMISSION),
  ]);
  findCaptures(manifests, REMOVED_PERMISSION).forEach(name =>
    permissions.delete(name),
  );

  expect([...permissions].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('cloud backup is disabled', () => {
  expect(mainManifest).toContain('android:allowBackup="false"');
});

test('debug builds load dev/index.js', () => {
  expect(
    readText(`${SOURCE_DIRECTORY}/java/app/tendling/MainApplication.kt`),
  ).toContain('jsMainModulePath = "dev/index"');
});

test('release builds bundle index.js', () => {
  expect(buildScript).toContain('entryFile = file("../../index.js")');
});

test('the activity starts the component named in app.json', () => {
  expect(
    readText(`${SOURCE_DIRECTORY}/java/app/tendling/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('only the debug build type uses the debug key', () => {
  expect(
    findCaptures(buildScript, /(\w+) \{[^{}]*signingConfigs\.debug/g),
  ).toEqual(['debug']);
});

test('versionName equals the version in package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
  'every icon exists at density %s',
  density => {
    const iconPaths = [
      `drawable-${density}/bootsplash_logo`,
      `drawable-${density}/ic_notification`,
      `mipmap-${density}/ic_launcher`,
      `mipmap-${density}/ic_launcher_background`,
      `mipmap-${density}/ic_launcher_foreground`,
      `mipmap-${density}/ic_launcher_monochrome`,
      `mipmap-${density}/ic_launcher_round`,
    ].map(name => `${SOURCE_DIRECTORY}/res/${name}.png`);

    expect(iconPaths.filter(iconPath => !hasFile(iconPath))).toEqual([]);
  },
);
