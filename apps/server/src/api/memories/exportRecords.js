export async function exportMemories() {
  return {};
}
