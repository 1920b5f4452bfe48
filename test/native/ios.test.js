import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import {
  findCaptures,
  hasFile,
  listFiles,
  readBytes,
  readText,
} from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const project = readText('ios/Tendling.xcodeproj/project.pbxproj');
const infoPlist = readText('ios/Tendling/Info.plist');
const appDelegate = readText('ios/Tendling/AppDelegate.swift');
const resourceNames = findCaptures(project, /\/\* (\S+) in Resources \*\/,/g);

const getPlistArray = key => {
  const [, items] = infoPlist.match(
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's'),
  );
  return findCaptures(items, /<string>(.*)<\/string>/g);
};

test('debug builds load dev/index.js', () => {
  expect(appDelegate).toMatch(/#if DEBUG\s.*forBundleRoot: "dev\/index"/);
});

test('release builds keep the default entry file, index.js', () => {
  expect(project + readText('ios/.xcode.env')).not.toContain('ENTRY_FILE');
});

test('the scene delegate starts the component named in app.json', () => {
  expect(infoPlist).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(project).toContain('SceneDelegate.swift in Sources */,');
  expect(readText('ios/Tendling/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('the database directory is excluded from backup', () => {
  const [, directory] = readText('src/services/database.js').match(
    /DATABASE_DIRECTORY = '(\w+)'/,
  );

  expect(appDelegate).toContain(`appendingPathComponent("${directory}"`);
  expect(appDelegate).toContain('isExcludedFromBackup = true');
});

test.each([
  ['assets/fonts', '.ttf'],
  ['assets/sounds', '.wav'],
])('the target bundles exactly the files in %s', (directory, extension) => {
  expect(resourceNames.filter(name => name.endsWith(extension)).sort()).toEqual(
    listFiles(directory, extension),
  );
});

test('Info.plist registers every font', () => {
  expect(getPlistArray('UIAppFonts').sort()).toEqual(
    listFiles('assets/fonts', '.ttf'),
  );
});

test('every app file that the project references exists', () => {
  const filePaths = findCaptures(project, /path = "?(Tendling\/[^";]+)/g);

  expect(filePaths.filter(filePath => !hasFile(`ios/${filePath}`))).toEqual([]);
});

test('the target bundles the privacy manifest', () => {
  expect(resourceNames).toContain('PrivacyInfo.xcprivacy');
});

test('Face ID is the only usage description', () => {
  expect(findCaptures(infoPlist, /<key>(\w+UsageDescription)</g)).toEqual([
    'NSFaceIDUsageDescription',
  ]);
});

test.each(getPlistArray('CFBundleLocalizations'))(
  'the Face ID text has a translation for %s',
  language => {
    expect(
      readText(`ios/Tendling/${language}.lproj/InfoPlist.strings`),
    ).toMatch(/"NSFaceIDUsageDescription" = ".+";/);
  },
);

test('both configurations have the version in package.json', () => {
  expect(findCaptures(project, /MARKETING_VERSION = (.+);/g)).toEqual([
    version,
    version,
  ]);
});

test('the app icon has no alpha channel', () => {
  const icon = readBytes(
    'ios/Tendling/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
