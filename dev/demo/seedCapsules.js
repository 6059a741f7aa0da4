export async function seedCapsules() {}
