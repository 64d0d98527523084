import { relative } from 'node:path';

export const MAX_BYTECODE_BYTES = 11_000_000;

const FORBIDDEN_SOURCES =
  /^(bench|dev|e2e|scripts|test)\/|^src\/.*\.test\.|node_modules\/(react-dom|react-native-web)\//;

export interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap(section => listSources(section.map))];
}

/** Returns one message per fault of a release bundle. */
export function checkBundle(sourceMap: SourceMap, bytecodeBytes: number): string[] {
  const sources = listSources(sourceMap).map(source => relative('.', source));
  const errors = sources
    .filter(source => FORBIDDEN_SOURCES.test(source))
    .map(source => `contains ${source}`);
  if (!sources.includes('src/App.tsx')) errors.push('its source map does not list src/App.tsx');
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(`bytecode is ${bytecodeBytes} bytes, expected at most ${MAX_BYTECODE_BYTES}`);
  }
  return errors;
}
