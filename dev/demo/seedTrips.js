import { addDays } from "@twomorrow/rules";

const TRIPS = [
  {
    author: "theo",
    daysAgo: 41,
    startsInDays: -160,
    dayCount: 11,
    title: "Sicily in a very small car",
    towns: ["Palermo", "Agrigento", "Ragusa", "Siracusa", "Taormina"],
  },
  {
    author: "maya",
    daysAgo: 40,
    startsInDays: 3,
    dayCount: 2,
    title: "A weekend by the lake",
    towns: ["Rome", "Bracciano"],
  },
  {
    author: "maya",
    daysAgo: 30,
    startsInDays: 6,
    dayCount: 7,
    title: "Our slow week north",
    towns: ["Rome", "Orvieto", "Siena", "Florence"],
  },
  {
    author: "theo",
    daysAgo: 5,
    startsInDays: 39,
    dayCount: 9,
    title: "Portugal by train",
    towns: ["Porto", "Coimbra", "Lisbon", "Faro"],
  },
];

async function findStop(client, town) {
  const { places } = await client.get(`/places?q=${encodeURIComponent(town)}`);
  const [{ name, lat, lng }] = places;
  return { placeName: name, lat, lng };
}

export async function seedTrips({ daysAgo, date, ...clients }) {
  for (const trip of TRIPS.filter((entry) => entry.daysAgo === daysAgo)) {
    const client = clients[trip.author];
    const start = addDays(date, trip.startsInDays);
    await client.post("/trips", {
      title: trip.title,
      start,
      end: addDays(start, trip.dayCount - 1),
      stops: await Promise.all(
        trip.towns.map((town) => findStop(client, town)),
      ),
    });
  }
}
