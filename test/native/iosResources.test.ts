import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import {
  findAttributeValues,
  findMatches,
  listFiles,
  nativePackages,
  readPlist,
  readText,
  readXml,
  resolvePath,
} from './projectFiles';

const ASSET_CATALOG = 'ios/Craftslip/Images.xcassets';
const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const PRIVACY_MANIFEST = 'ios/Craftslip/PrivacyInfo.xcprivacy';

describe('Info.plist', () => {
  const infoPlist = readPlist<Record<string, unknown>>('ios/Craftslip/Info.plist');

  test('names the scene delegate, without which the app crashes at launch on iOS 27', () => {
    expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
        ],
      },
    });
  });

  test('registers exactly the bundled fonts', () => {
    const fontFiles = ['src/assets/fonts', ICON_FONTS].flatMap(fonts => listFiles(fonts, /\.ttf$/));

    expect(infoPlist.UIAppFonts).toEqual(fontFiles.map(file => path.basename(file)));
  });

  test('owns the .whorder type, and receives such a file as a copy', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDocumentTypes: [
        { LSHandlerRank: 'Owner', LSItemContentTypes: ['app.craftslip.whorder'] },
      ],
      LSSupportsOpeningDocumentsInPlace: false,
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: 'app.craftslip.whorder',
          UTTypeTagSpecification: { 'public.filename-extension': ['whorder'] },
        },
      ],
    });
  });

  test.each(infoPlist.CFBundleLocalizations as string[])(
    'has every purpose string translated to %s',
    language => {
      const strings = readText(`ios/Craftslip/${language}.lproj/InfoPlist.strings`);

      expect(findMatches(strings, /^"(\w+UsageDescription)" = "[^"]+";$/gm)).toEqual(
        Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription')),
      );
    },
  );
});

describe('asset catalog', () => {
  test('contains exactly the images that it lists', () => {
    const imageFiles = listFiles(ASSET_CATALOG, /Contents\.json$/).flatMap(file => {
      const { images = [] }: { images?: { filename: string }[] } = JSON.parse(readText(file));
      return images.map(({ filename }) => path.join(path.dirname(file), filename));
    });

    expect(imageFiles.sort()).toEqual(listFiles(ASSET_CATALOG, /\.png$/));
  });

  test('contains the image and the colour of the launch screen', () => {
    const storyboard = readXml('ios/Craftslip/LaunchScreen.storyboard');

    expect(listFiles(ASSET_CATALOG, /set$/)).toEqual(
      expect.arrayContaining([
        `${ASSET_CATALOG}/${findAttributeValues(storyboard, 'imageView', 'image')}.imageset`,
        `${ASSET_CATALOG}/${findAttributeValues(storyboard, 'color', 'name')}.colorset`,
      ]),
    );
  });

  test('has an app icon of 1,024 pixels without alpha, as the App Store requires', () => {
    const icon = readFileSync(resolvePath(ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'));
    const { width, height, alpha } = PNG.sync.read(icon);

    expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
  });
});

describe('privacy manifest', () => {
  const listApiCategories = (file: string) =>
    findMatches(readText(file), /(NSPrivacyAccessedAPICategory\w+)/g);

  test('declares no tracking and no collected data', () => {
    expect(readPlist(PRIVACY_MANIFEST)).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('gives a reason for each API category that a native package declares', () => {
    const packageCategories = nativePackages
      .flatMap(name => listFiles(`node_modules/${name}`, /\.xcprivacy$/))
      .flatMap(listApiCategories);

    expect(listApiCategories(PRIVACY_MANIFEST)).toEqual(expect.arrayContaining(packageCategories));
  });
});
