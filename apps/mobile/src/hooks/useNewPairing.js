import { useEffect, useState } from "react";
import { useMe } from "#hooks/useMe";

const DISPLAY_DURATION_MS = 3000;

/** `isNewPairing` is true for a few seconds after an unpaired user gets a couple. */
export function useNewPairing() {
  const coupleId = useMe()?.coupleId;
  const [wasUnpaired, setWasUnpaired] = useState(false);
  if (coupleId === null && !wasUnpaired) setWasUnpaired(true);
  const isNewPairing = wasUnpaired && Boolean(coupleId);

  useEffect(() => {
    if (!isNewPairing) return;
    const timer = setTimeout(() => setWasUnpaired(false), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isNewPairing]);

  return { isNewPairing, dismissPairing: () => setWasUnpaired(false) };
}
