export async function exportDays() {
  return {};
}
