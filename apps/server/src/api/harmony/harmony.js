export async function refreshHarmony() {}
