export async function seedGoals() {}
