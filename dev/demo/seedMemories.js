export async function seedMemories() {}
