export async function seedTodos() {}
