// Builds the release bundle of each platform, compiles it to Hermes bytecode and checks both.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';

import { checkBundle } from './native/checkBundle';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function buildBundle(platform: string): string[] {
  const [bundlePath, mapPath, bytecodePath] = ['js', 'map', 'hbc'].map(
    extension => `${OUTPUT_DIRECTORY}/${platform}.${extension}`
  ) as [string, string, string];
  // The same flags as the native release builds.
  const bundleFlags = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  execFileSync('react-native', [
    'bundle',
    ...bundleFlags.split(' '),
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    mapPath,
  ]);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(`${platform}: ${(bytecodeBytes / 1e6).toFixed(2)} MB of bytecode`);
  return checkBundle(JSON.parse(readFileSync(mapPath, 'utf8')), bytecodeBytes).map(
    message => `${bundlePath}: ${message}`
  );
}

runCommand(() => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  return ['android', 'ios'].flatMap(buildBundle);
});
