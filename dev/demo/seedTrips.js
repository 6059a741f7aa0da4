export async function seedTrips() {}
