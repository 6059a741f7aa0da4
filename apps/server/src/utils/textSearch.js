import { PAGE_SIZE } from "#utils/paging";

const SEARCH_BATCH_SIZE = 200;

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

/** Removes the differences that a search ignores: case, accents and apostrophes. */
export function foldText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_SPELLINGS[letter]);
}

/**
 * Returns rows after `cursor` whose `listTexts(row)` contain every word of `searchText`. Sealed text
 * cannot be indexed, so it calls `loadPage({ cursor, pageSize })` until the matches exceed a page.
 */
export async function searchPages({ searchText, cursor, loadPage, listTexts }) {
  const words = foldText(searchText).split(/\s+/);
  function isMatch(row) {
    const foldedText = foldText(listTexts(row).join("\n"));
    return words.every((word) => foldedText.includes(word));
  }

  const matchingRows = [];
  let nextCursor = cursor;
  do {
    const batch = await loadPage({
      cursor: nextCursor,
      pageSize: SEARCH_BATCH_SIZE,
    });
    matchingRows.push(...batch.rows.filter(isMatch));
    nextCursor = batch.nextCursor;
  } while (nextCursor && matchingRows.length <= PAGE_SIZE);
  return matchingRows;
}
