// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_SPELLINGS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  þ: "th",
  ς: "σ",
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_SPELLINGS).join("")}]`,
  "g",
);
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['‘’ʻʼ`]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Folds case, accents and punctuation, so that "St-Étienne" and "saint etienne" share a key. */
export function buildSearchKey(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLINGS[letter])
    .replace(SEPARATORS, " ")
    .trim()
    .replace(/\bst /g, "saint ");
}
