import path from 'node:path';
import {
  findAttributeValues,
  findElements,
  findMatches,
  listFiles,
  nativePackages,
  packageJson,
  readText,
  readXml,
} from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src';
const MAIN_MANIFEST = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;

/** From the manifest inside the core library of Notifee 9.1.8, which ships as an archive. */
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

const xmlFiles = listFiles(SOURCE_DIRECTORY, /\.xml$/);
const buildGradle = readText('android/app/build.gradle');

function listPermissions(manifestFile: string, mergeRule: 'remove' | null = null): string[] {
  return findElements(readXml(manifestFile), 'uses-permission')
    .filter(element => element.getAttribute('tools:node') === mergeRule)
    .flatMap(element => element.getAttribute('android:name')?.split('.').pop() ?? []);
}

/** Returns names such as `color/primary` and `drawable/ic_notification`. */
function listResourceNames(): string[] {
  return listFiles(`${SOURCE_DIRECTORY}/main/res`, /\.(png|xml)$/).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? [...readText(file).matchAll(/<(\w+) name="(\w+)"/g)].map(match => `${match[1]}/${match[2]}`)
      : `${type}/${path.parse(file).name}`;
  });
}

describe('resources', () => {
  test.each(xmlFiles)('%s is well-formed', file => {
    expect(() => readXml(file)).not.toThrow();
  });

  test('include every reference except those to AppCompat', () => {
    const references = xmlFiles
      .flatMap(file => findMatches(readText(file), /[">]@(\w+\/\w+)/g))
      .filter(name => !name.includes('/abc_'));

    expect(listResourceNames()).toEqual(expect.arrayContaining(references));
  });

  test('include the notification icon, which JavaScript names', () => {
    expect(listResourceNames()).toContain('drawable/ic_notification');
  });

  test('include the fonts as assets', () => {
    const [assetDirectory = ''] = findMatches(buildGradle, /assets\.srcDir\("(.+)"\)/g);

    expect(listFiles(path.join('android/app', assetDirectory, 'fonts'), /\.ttf$/)).toEqual(
      listFiles('src/assets/fonts', /\.ttf$/),
    );
  });
});

describe('manifest', () => {
  test('keeps only the permissions in use when a release merges those of the packages', () => {
    const packageManifests = nativePackages.flatMap(name =>
      listFiles(`node_modules/${name}`, /android\/src\/main\/AndroidManifest\w*\.xml$/),
    );
    const permissions = new Set([
      ...[MAIN_MANIFEST, ...packageManifests].flatMap(file => listPermissions(file)),
      ...NOTIFEE_CORE_PERMISSIONS,
    ]);
    const removed = listPermissions(`${SOURCE_DIRECTORY}/release/AndroidManifest.xml`, 'remove');

    expect([...permissions].filter(name => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('opens attachments of the generic type and of the .whorder type', () => {
    expect(findAttributeValues(readXml(MAIN_MANIFEST), 'data', 'android:mimeType')).toEqual(
      expect.arrayContaining(['application/octet-stream', 'application/vnd.craftslip.whorder']),
    );
  });

  test('keeps the data out of cloud backups', () => {
    const manifest = readXml(MAIN_MANIFEST);

    expect(findAttributeValues(manifest, 'application', 'android:allowBackup')).toEqual(['false']);
  });
});

describe('build.gradle', () => {
  test('has the version of package.json', () => {
    expect(findMatches(buildGradle, /versionName "(.+)"/g)).toEqual([packageJson.version]);
  });

  test('signs a release with the release key', () => {
    expect(findMatches(buildGradle, /release \{\s*signingConfig (\S+)/g)).toEqual([
      'signingConfigs.release',
    ]);
  });
});
