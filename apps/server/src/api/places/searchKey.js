import { foldText } from "#utils/textSearch";

const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Also folds punctuation, so that "St-Étienne" and "saint etienne" share a key. */
export function buildSearchKey(text) {
  return foldText(text)
    .replace(SEPARATORS, " ")
    .trim()
    .replace(/\bst /g, "saint ");
}
