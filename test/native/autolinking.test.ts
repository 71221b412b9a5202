import { execFileSync } from 'node:child_process';
import { findMatches, nativePackages, PROJECT_DIRECTORY, readText } from './projectFiles';

interface AutolinkingConfig {
  project: { android: { applicationId: string } };
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

const ML_KIT_PACKAGE = 'react-native-vision-camera-barcode-scanner';

const config: AutolinkingConfig = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  }),
);

function listLinkedPackages(platform: string): string[] {
  return Object.keys(config.dependencies)
    .filter(name => config.dependencies[name]?.platforms[platform])
    .sort();
}

test('links every native package on Android', () => {
  expect(listLinkedPackages('android')).toEqual(nativePackages);
});

test('links every native package except ML Kit on iOS', () => {
  expect(listLinkedPackages('ios')).toEqual(nativePackages.filter(name => name !== ML_KIT_PACKAGE));
});

test('links the PDF library through the package that keeps documents out of logcat', () => {
  expect(config.dependencies['react-native-html-to-pdf']?.platforms.android).toMatchObject({
    packageInstance: 'new RedactedPdfPackage()',
    libraryName: 'HtmlToPdfSpec',
  });
});

test('finds the Android application id', () => {
  expect(config.project.android.applicationId).toBe('app.craftslip');
});

test.each([
  {
    file: 'android/app/src/main/java/app/craftslip/MainActivity.kt',
    pattern: /getMainComponentName\(\): String = "(\w+)"/g,
  },
  { file: 'ios/Craftslip/SceneDelegate.swift', pattern: /withModuleName: "(\w+)"/g },
])('$file starts the component that app.json names', ({ file, pattern }) => {
  expect(findMatches(readText(file), pattern)).toEqual([JSON.parse(readText('app.json')).name]);
});
