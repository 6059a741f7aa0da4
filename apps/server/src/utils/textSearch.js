/** Removes the differences that a search ignores: case, accents and apostrophes. */
function foldText(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|['‘’]/g, "")
    .toLowerCase();
}

/** Returns a predicate that is true when its `texts` together contain every word of `searchText`. */
export function createTextMatcher(searchText) {
  const words = foldText(searchText).split(/\s+/);
  return (texts) => {
    const foldedText = foldText(texts.join("\n"));
    return words.every((word) => foldedText.includes(word));
  };
}
