export async function exportWishes() {
  return {};
}
