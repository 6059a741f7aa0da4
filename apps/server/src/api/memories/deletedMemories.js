export async function purgeDeletedMemories() {}
