export async function exportStickers() {
  return {};
}
