import { useState } from "react";
import { useMe } from "#hooks/useMe";

export function useCouple() {
  const couple = useMe()?.couple ?? null;
  // A paired screen can render once more between an unpairing and its unmount.
  const [coupleAtMount] = useState(couple);
  return couple ?? coupleAtMount;
}
