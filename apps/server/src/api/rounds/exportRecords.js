export async function exportRounds() {
  return {};
}
