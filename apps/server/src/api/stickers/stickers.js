export async function awardStickers() {}
