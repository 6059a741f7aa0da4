export async function exportQuiz() {
  return {};
}
