import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';

import identity from '../../app.json';
import packageJson from '../../package.json';
import { checkBundle, MAX_BYTECODE_BYTES } from '../../scripts/native/checkBundle';
import { readText } from './projectFiles';

const NATIVE_PACKAGES = Object.keys(packageJson.dependencies).filter(
  name =>
    readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')) &&
    name !== 'react-native'
);

function runCli(name: string, args: string[], input = '') {
  return spawnSync(process.execPath, [`node_modules/.bin/${name}`, ...args], {
    encoding: 'utf8',
    input,
  }).stdout;
}

test('package.json has the version in app.json', () => {
  expect(packageJson.version).toBe(identity.version);
});

test('every native dependency is linked on both platforms', () => {
  const { dependencies } = JSON.parse(runCli('react-native', ['config']));
  const linkedPackages = Object.values(dependencies).filter(
    ({ platforms }) => platforms.ios && platforms.android
  );
  expect(linkedPackages.map(({ name }) => name).sort()).toEqual([...NATIVE_PACKAGES].sort());
});

test('no library adds a permission to the Android manifest', () => {
  const manifests = NATIVE_PACKAGES.map(
    name => `node_modules/${name}/android/src/main/AndroidManifest.xml`
  ).filter(existsSync);
  expect(manifests).not.toHaveLength(0);
  expect(manifests.filter(path => readText(path).includes('<uses-permission'))).toEqual([]);
});

test('the in-app logo has the paths of assets/logo.svg', () => {
  const paths = readText('assets/logo.svg').match(/(?<= d=")[^"]+/g);
  expect(readText('src/design/LogoMark.tsx').match(/(?<=')M[^']+/g)).toEqual(paths);
});

test('lint rejects a network call in src/', () => {
  const [{ messages }] = JSON.parse(
    runCli(
      'eslint',
      ['--stdin', '--stdin-filename', 'src/state/example.ts', '--format', 'json'],
      'fetch("/");'
    )
  );
  expect(messages.map(message => message.ruleId)).toEqual(['no-restricted-globals']);
});

describe('checkBundle', () => {
  function buildSourceMap(...sources: string[]) {
    return {
      sections: ['src/App.tsx', ...sources].map(source => ({
        map: { sources: [`${process.cwd()}/${source}`] },
      })),
    };
  }

  test('accepts app code and libraries', () => {
    expect(checkBundle(buildSourceMap('node_modules/react-native/index.js'), 1)).toEqual([]);
  });

  test.each(['dev/main.tsx', 'test/fakes/index.ts', 'node_modules/react-native-web/dist/index.js'])(
    'rejects %s',
    source => {
      expect(checkBundle(buildSourceMap(source), 1)).toEqual([`contains ${source}`]);
    }
  );

  test('rejects oversized bytecode', () => {
    expect(checkBundle(buildSourceMap(), MAX_BYTECODE_BYTES + 1)).toEqual([
      expect.stringContaining('bytecode'),
    ]);
  });
});
