// Usage: npm run content:check -- [LOCALE ...]
import { LOCALES } from '../src/catalog';
import { validateContent } from './content/validateContent';
import { readContentText, requireLocale } from './readContent';
import { runCommand } from './runCommand';

runCommand(() => {
  const codes = process.argv.slice(2);
  const locales = codes.length > 0 ? codes.map(requireLocale) : LOCALES;
  const errors = validateContent(locales, LOCALES, readContentText);
  console.log(`Content files checked: ${locales.length}, errors: ${errors.length}`);
  return errors;
});
