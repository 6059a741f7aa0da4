export async function importPlaces() {}
