export const ROME = { placeName: "Rome", lat: 41.89193, lng: 12.51133 };
export const FLORENCE = { placeName: "Florence", lat: 43.77925, lng: 11.24626 };

/** Creates a trip through the API and dismisses the first-trip sticker for both partners. */
export async function createTrip({ alex, sam }, fields) {
  const trip = await alex.post("/trips", {
    title: "Our slow week north",
    start: "2027-05-03",
    end: "2027-05-09",
    stops: [ROME, FLORENCE],
    ...fields,
  });
  await alex.put("/stickers/first_trip/seen");
  await sam.put("/stickers/first_trip/seen");
  return trip;
}

export async function findStops(user, townNames) {
  const stops = [];
  for (const townName of townNames) {
    const { places } = await user.get(`/places?q=${townName}`);
    const [{ name, lat, lng }] = places;
    stops.push({ placeName: name, lat, lng });
  }
  return stops;
}
