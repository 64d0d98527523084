import { DARK_COLORS, LIGHT_COLORS } from '../../src/design/tokens';
import { EXPECTED_LANGUAGE_TAGS, listFiles, readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const FILES = listFiles('android/app/src');
const XML_FILES = FILES.filter(path => path.endsWith('.xml'));

function readApplication() {
  return readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest.application;
}

function hasResource(type: string, name: string) {
  return (
    FILES.some(path => new RegExp(`/res/${type}[\\w-]*/${name}\\.\\w+$`).test(path)) ||
    XML_FILES.some(
      path => path.includes('/res/values/') && readText(path).includes(`<${type} name="${name}"`)
    )
  );
}

test.each(XML_FILES)('%s is well-formed', path => {
  expect(() => readXml(path)).not.toThrow();
});

test('every referenced resource exists', () => {
  const references = XML_FILES.flatMap(path => [...readText(path).matchAll(/[">]@(\w+)\/(\w+)/g)]);
  expect(references).not.toHaveLength(0);
  expect(
    references.filter(([, type, name]) => !hasResource(type, name)).map(([reference]) => reference)
  ).toEqual([]);
});

test('every class that the manifest names exists', () => {
  const application = readApplication();
  const paths = [application, application.activity].map(
    element => `${MAIN_DIRECTORY}/java/app/wellput/${element['android:name'].slice(1)}.kt`
  );
  expect(FILES).toEqual(expect.arrayContaining(paths));
});

test('only debug manifests ask for a permission', () => {
  expect(
    XML_FILES.filter(
      path => !path.includes('/src/debug') && readText(path).includes('<uses-permission')
    )
  ).toEqual([]);
});

test('backup is off', () => {
  expect(readApplication()).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes the directories that hold user data',
  section => {
    const { exclude } = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`)[
      'data-extraction-rules'
    ][section];
    expect(exclude.map(rule => rule.domain)).toEqual(
      expect.arrayContaining(['file', 'database', 'sharedpref'])
    );
  }
);

test('the declared locales equal the registry', () => {
  const { locale } = readXml(`${MAIN_DIRECTORY}/res/xml/locale_config.xml`)['locale-config'];
  expect(locale.map(entry => entry['android:name']).sort()).toEqual(EXPECTED_LANGUAGE_TAGS);
});

test.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])("the launch colour in %s equals the first frame's", (directory, colors) => {
  expect(readXml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`).resources.color).toContainEqual({
    name: 'background',
    '#text': colors.background,
  });
});

test('no build type is configured with the debug key', () => {
  expect(readText('android/app/build.gradle').match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});
