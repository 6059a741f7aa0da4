export async function seedQuestions() {}
