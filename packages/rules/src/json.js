/** Returns null for malformed `text`, whose SyntaxError would quote it. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
