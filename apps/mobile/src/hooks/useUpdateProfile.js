import { useQueryClient } from "@tanstack/react-query";
import { useApiMutation } from "#hooks/useApiMutation";
import { ME_QUERY_KEY } from "#utils/coupleCache";
import { refetchResources } from "#utils/queryClient";

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: (changes) => ({ method: "PATCH", url: "/me", data: changes }),
    onSuccess(me) {
      queryClient.setQueryData(ME_QUERY_KEY, me);
      // The response may have crossed a pairing event, and Today depends on the time zone.
      refetchResources(queryClient, ["me", "today"]);
    },
  });
}
