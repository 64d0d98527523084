import { getBaseLanguage } from '../i18n';
import { buildSearchIndex, type SearchIndex } from '../search';
import type {
  Category,
  CategoryId,
  Locale,
  LocaleCode,
  LocaleContent,
  LocaleContentLoader,
  Reply,
  Situation,
} from '../types';
import { localeContentSchema } from './contentSchema';
import { DEFAULT_LOCALE } from './localeRegistry';
import { mergeLocaleContent } from './mergeLocaleContent';

export interface CatalogCategory extends Category {
  situations: Situation[];
}

export interface Catalog {
  /** The locale whose file loaded. It differs from the requested one after a fallback. */
  localeCode: LocaleCode;
  contentVersion: number;
  /** In display order, without the categories that have no situations. */
  categories: CatalogCategory[];
  replies: Reply[];
  searchIndex: SearchIndex;
}

function createCatalog(localeCode: LocaleCode, content: LocaleContent): Catalog {
  return {
    localeCode,
    contentVersion: content.meta.version,
    categories: content.categories
      .map(category => ({
        ...category,
        situations: content.situations.filter(({ categoryId }) => categoryId === category.id),
      }))
      .filter(category => category.situations.length > 0)
      .sort((a, b) => a.order - b.order),
    replies: content.replies,
    searchIndex: buildSearchIndex(content, getBaseLanguage(localeCode)),
  };
}

/** Resolves to null when the file is missing or malformed. */
async function readContent(
  code: LocaleCode,
  loadLocaleContent: LocaleContentLoader
): Promise<LocaleContent | null> {
  try {
    return localeContentSchema.parse(await loadLocaleContent(code));
  } catch {
    return null;
  }
}

/** Loads `locale`, falling back to its base language and then to English. */
export async function loadCatalog(
  locale: Locale,
  loadLocaleContent: LocaleContentLoader
): Promise<Catalog> {
  const { code, fallbackLocale } = locale;
  const own = await readContent(code, loadLocaleContent);
  const base = fallbackLocale && (await readContent(fallbackLocale, loadLocaleContent));

  if (own && base) return createCatalog(code, mergeLocaleContent(base, own));
  if (own && locale.isComplete) return createCatalog(code, own);
  if (base) return createCatalog(fallbackLocale, base);
  if (locale !== DEFAULT_LOCALE) return loadCatalog(DEFAULT_LOCALE, loadLocaleContent);
  throw new Error(`content/${code}.json is missing or malformed, and it has no fallback`);
}

export function findCategory(
  catalog: Catalog,
  categoryId: CategoryId
): CatalogCategory | undefined {
  return catalog.categories.find(category => category.id === categoryId);
}

/** Returns the replies of `situationId`, or the general replies when it is null. */
export function listReplies(catalog: Catalog, situationId: string | null): Reply[] {
  return catalog.replies.filter(reply => reply.situationId === situationId);
}
