import { loadBundledContent, localeContentSchema } from '../src/catalog';
import type { LocaleContentLoader } from '../src/types';
import { previewOptions } from './previewOptions';

/** With `?sparse`, one category is empty and each situation has two replies, with no general ones. */
export const loadPreviewContent: LocaleContentLoader = async code => {
  if (!previewOptions.hasSparseContent) return loadBundledContent(code);
  const content = localeContentSchema.parse(await loadBundledContent(code));
  return {
    ...content,
    situations: content.situations.filter(({ categoryId }) => categoryId !== 'school'),
    replies: content.replies.filter(
      ({ id, situationId }) => situationId !== null && id.endsWith('01')
    ),
  };
};
