import { useApiMutation } from "#hooks/useApiMutation";
import { useApiQuery } from "#hooks/useApiQuery";
import { useOutbox } from "#hooks/useOutbox";
import { usePendingWrites } from "#hooks/usePendingWrites";

const WRITE_DEFAULTS = {
  kind: "preferences",
  recordKey: "preferences",
  resources: ["preferences", "today"],
};

/** The user's own topics, mood and consent. `preferences` is undefined until it has loaded. */
export function usePreferences() {
  const outbox = useOutbox();
  const query = useApiQuery({ queryKey: ["preferences"], url: "/preferences" });
  const pendingChanges = usePendingWrites(WRITE_DEFAULTS.kind).map(
    (write) => write.meta,
  );

  function setAvoidedTopics(avoidedTopics) {
    return outbox.enqueue({
      ...WRITE_DEFAULTS,
      label: "Topics to avoid",
      method: "PATCH",
      url: "/preferences",
      body: { avoidedTopics },
      meta: { avoidedTopics },
    });
  }

  function checkInMood(mood) {
    return outbox.enqueue({
      ...WRITE_DEFAULTS,
      label: "Mood check-in",
      method: "PUT",
      url: "/preferences/mood",
      body: { value: mood.value },
      meta: { mood },
    });
  }

  return {
    query,
    preferences: query.data && Object.assign({}, query.data, ...pendingChanges),
    setAvoidedTopics,
    checkInMood,
  };
}

/** Consent is never queued, so the switch always shows what the server has stored. */
export function useMoodOptIn(options) {
  return useApiMutation({
    request: (sensitiveOptIn) => ({
      method: "PATCH",
      url: "/preferences",
      data: { sensitiveOptIn },
    }),
    resources: ["preferences"],
    ...options,
  });
}
