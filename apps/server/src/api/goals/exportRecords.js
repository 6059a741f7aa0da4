export async function exportGoals() {
  return {};
}
