export async function seedWishes() {}
