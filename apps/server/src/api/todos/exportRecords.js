export async function exportTodos() {
  return {};
}
