export async function exportEvents() {
  return {};
}
