import { createRequire } from 'node:module';

import type { Messages } from '../src/i18n';
import type { Locale } from '../src/types';

const requireModule = createRequire(__filename);

export function readMessages(locale: Locale): Messages {
  const code = locale.isComplete ? locale.code : locale.baseLanguage;
  return requireModule(`../src/i18n/messages/${code}.ts`)[code.replace('-', '')];
}
