export async function exportCapsules() {
  return {};
}
