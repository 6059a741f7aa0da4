import { useOutbox } from "#hooks/useOutbox";

const TRIP_WRITE = { kind: "trip", label: "Trip", resources: ["trips"] };

export function useTripWrites() {
  const outbox = useOutbox();
  return {
    createTrip: (trip) =>
      outbox.submit({
        ...TRIP_WRITE,
        recordKey: trip.id,
        isCreate: true,
        text: trip.title,
        method: "POST",
        url: "/trips",
        body: trip,
      }),
    updateTrip: (trip, changes) =>
      outbox.submit({
        ...TRIP_WRITE,
        recordKey: trip.id,
        text: changes.title ?? trip.title,
        method: "PATCH",
        url: `/trips/${trip.id}`,
        body: changes,
      }),
    deleteTrip: (trip) =>
      outbox.enqueue({
        ...TRIP_WRITE,
        recordKey: trip.id,
        text: trip.title,
        method: "DELETE",
        url: `/trips/${trip.id}`,
      }),
  };
}
