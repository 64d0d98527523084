export { buildSearchIndex, type SearchIndex } from './buildSearchIndex';
export { getLanguageRules } from './languageRules';
export {
  isSensitiveMatch,
  matchSituation,
  pickSituation,
  type SituationMatch,
} from './matchSituation';
export { normalizeText, normalizeTexts, splitWords } from './normalizeText';
export { MAX_QUERY_LENGTH } from './tokenizeQuery';
