import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { readFileSync as readPlist } from 'simple-plist';
import xcode from 'xcode';

import identity from '../../app.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/design/tokens';
import { EXPECTED_LANGUAGE_TAGS, listFiles, readText, readXml } from './projectFiles';

const ASSET_CATALOG = 'ios/Wellput/Images.xcassets';
const { objects } = xcode.project('ios/Wellput.xcodeproj/project.pbxproj').parseSync().hash.project;
const info = readPlist('ios/Wellput/Info.plist');

function listObjects(type: string) {
  return Object.values(objects[type]).filter(value => typeof value === 'object');
}

function unquote(value) {
  return String(value).replaceAll('"', '');
}

function listBundledResources() {
  const [{ files }] = listObjects('PBXResourcesBuildPhase');
  return files.map(({ value }) =>
    unquote(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].name)
  );
}

test('every source and resource that the project references exists', () => {
  const paths = listObjects('PBXFileReference')
    .filter(({ sourceTree }) => unquote(sourceTree) === '<group>')
    .map(({ path }) => `ios/${unquote(path)}`)
    // `pod install` creates these.
    .filter(path => !path.endsWith('.xcconfig'));
  expect(paths).toContain('ios/Wellput/AppDelegate.swift');
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('every image that the asset catalog references exists', () => {
  const paths = listFiles(ASSET_CATALOG)
    .filter(path => path.endsWith('Contents.json'))
    .flatMap(path =>
      (JSON.parse(readText(path)).images ?? []).map(
        ({ filename }) => `${dirname(path)}/${filename}`
      )
    );
  expect(paths).toContain(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test("the launch screen's image and colour exist", () => {
  const { image, namedColor } = readXml('ios/Wellput/LaunchScreen.storyboard').document.resources;
  expect(listFiles(ASSET_CATALOG)).toEqual(
    expect.arrayContaining([
      `${ASSET_CATALOG}/${image.name}.imageset`,
      `${ASSET_CATALOG}/${namedColor.name}.colorset`,
    ])
  );
});

test("the launch colours equal the first frame's", () => {
  const { colors } = JSON.parse(readText(`${ASSET_CATALOG}/Background.colorset/Contents.json`));
  const hexColors = colors.map(({ color: { components } }) =>
    `#${components.red}${components.green}${components.blue}`.replaceAll('0x', '')
  );
  expect(hexColors).toEqual([LIGHT_COLORS.background, DARK_COLORS.background]);
});

test('the scheme refers only to targets that exist', () => {
  const targetIds = readText('ios/Wellput.xcodeproj/xcshareddata/xcschemes/Wellput.xcscheme').match(
    /(?<=BlueprintIdentifier = ")\w+/g
  );
  expect(Object.keys(objects.PBXNativeTarget)).toEqual(expect.arrayContaining(targetIds));
});

test('every font that the app uses is registered', () => {
  const families = readText('src/design/typography.ts').match(/Inter-\w+/g);
  expect(info.UIAppFonts).toEqual(families.map(family => `${family}.ttf`));
});

test('the fonts, their licence and the privacy manifest are bundled', () => {
  expect(listBundledResources()).toEqual(
    expect.arrayContaining([...info.UIAppFonts, 'OFL.txt', 'PrivacyInfo.xcprivacy'])
  );
});

test('there are no usage strings', () => {
  expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual([]);
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('ios/Wellput/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('the declared localisations equal the registry', () => {
  expect([...info.CFBundleLocalizations].sort()).toEqual(EXPECTED_LANGUAGE_TAGS);
});

test('both configurations have the identity in app.json', () => {
  const identities = listObjects('XCBuildConfiguration')
    .map(({ buildSettings }) => buildSettings)
    .filter(settings => settings.INFOPLIST_FILE)
    .map(settings => ({
      name: settings.PRODUCT_NAME,
      displayName: info.CFBundleDisplayName,
      applicationId: unquote(settings.PRODUCT_BUNDLE_IDENTIFIER),
      version: String(settings.MARKETING_VERSION),
      buildNumber: settings.CURRENT_PROJECT_VERSION,
    }));
  expect(identities).toEqual([identity, identity]);
});
