import { useMutation } from "@tanstack/react-query";
import { useApi } from "#hooks/useApi";
import { usePermission } from "#hooks/usePermission";
import { useServices } from "#hooks/useServices";
import { raceTimeout } from "#utils/raceTimeout";

const POSITION_TIMEOUT_MS = 15_000;
const TOWN_TIMEOUT_MS = 2000;

/** Mutations that turn typed coordinates or the device's position into a place. */
export function usePinnedPlace() {
  const api = useApi();
  const { location } = useServices();
  const requestPermission = usePermission("location");

  /** The name is the nearest town's, or empty when there is none or the request fails. */
  async function nameCoordinates({ lat, lng }) {
    // Rounded to about a kilometre, because proxies log URLs.
    const params = { lat: lat.toFixed(2), lng: lng.toFixed(2) };
    const response = await api
      .get("/places/nearest", { params, timeout: TOWN_TIMEOUT_MS })
      .catch(() => null);
    return { placeName: response?.data.place?.name ?? "", lat, lng };
  }

  /** Resolves to null when permission is refused. */
  async function locateDevice() {
    if (!(await requestPermission())) return null;
    const position = await raceTimeout(
      location.getPosition().catch(() => null),
      POSITION_TIMEOUT_MS,
      null,
    );
    if (!position) {
      throw new Error(
        "We couldn’t find you. Check that location is switched on, or type the place.",
      );
    }
    return nameCoordinates(position);
  }

  return {
    coordinatesMutation: useMutation({ mutationFn: nameCoordinates }),
    deviceMutation: useMutation({ mutationFn: locateDevice }),
  };
}
