export async function exportQuestions() {
  return {};
}
