export function FilmCard() {
  return null;
}
