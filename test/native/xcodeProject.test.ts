import {
  findAttributeValues,
  findMatches,
  listFiles,
  packageJson,
  readText,
  readXml,
} from './projectFiles';
import {
  getBuildSettingValues,
  listBuildPhaseFiles,
  XCODE_PROJECT_FILE,
  xcodeObjects,
} from './xcodeProject';

test('defines every object that it refers to', () => {
  const ids = findMatches(readText(XCODE_PROJECT_FILE), /\b([\dA-F]{24})\b/g);

  expect(new Set(ids)).toEqual(new Set(xcodeObjects.keys()));
});

test('compiles every Swift file', () => {
  expect(listBuildPhaseFiles('Sources')).toEqual(listFiles('ios/Craftslip', /\.swift$/));
});

test('copies exactly the fonts, assets, launch screen, privacy manifest and translations', () => {
  expect(listBuildPhaseFiles('Resources')).toEqual([
    ...listFiles('ios/Craftslip', /\.(storyboard|strings|xcassets|xcprivacy)$/),
    ...listFiles('src/assets/fonts', /\.ttf$/),
  ]);
});

test.each([
  { name: 'PRODUCT_BUNDLE_IDENTIFIER', expected: 'app.craftslip' },
  { name: 'MARKETING_VERSION', expected: packageJson.version },
])('sets $name to $expected for debug and release', ({ name, expected }) => {
  expect(getBuildSettingValues(name)).toEqual([expected, expected]);
});

test('has a scheme that names only existing targets', () => {
  const scheme = readXml('ios/Craftslip.xcodeproj/xcshareddata/xcschemes/Craftslip.xcscheme');
  const targetIds = findAttributeValues(scheme, 'BuildableReference', 'BlueprintIdentifier');

  expect(new Set(targetIds.map(id => xcodeObjects.get(id)?.isa))).toEqual(
    new Set(['PBXNativeTarget']),
  );
});
