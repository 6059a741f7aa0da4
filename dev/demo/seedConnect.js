export async function seedConnect() {}
