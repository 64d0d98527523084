export { localeContentSchema } from './contentSchema';
export { loadBundledContent } from './loadBundledContent';
export {
  findCategory,
  listReplies,
  loadCatalog,
  type Catalog,
  type CatalogCategory,
} from './loadCatalog';
export { DEFAULT_LOCALE, findLocale, LANGUAGES, listVariants, LOCALES } from './localeRegistry';
export { mergeLocaleContent } from './mergeLocaleContent';
export { resolveLocale, resolveVariant } from './resolveLocale';
