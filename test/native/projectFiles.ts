import { XMLParser } from 'fast-xml-parser';
import { readdirSync, readFileSync } from 'node:fs';

import { LOCALES } from '../../src/catalog';

/** The platforms read bare `pt` as Brazilian, and name Chinese by script. */
const PLATFORM_TAGS = { pt: 'pt-PT', zh: 'zh-Hans', 'zh-TW': 'zh-Hant' };

export const EXPECTED_LANGUAGE_TAGS = LOCALES.map(({ code }) => PLATFORM_TAGS[code] ?? code).sort();

export function readText(path: string) {
  return readFileSync(path, 'utf8');
}

/** Throws when the file is not well-formed. */
export function readXml(path: string) {
  return new XMLParser({ attributeNamePrefix: '', ignoreAttributes: false }).parse(
    readText(path),
    true
  );
}

export function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true }).map(name => `${directory}/${name}`);
}
