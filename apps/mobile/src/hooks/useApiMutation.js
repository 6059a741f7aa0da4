import { useMutation } from "@tanstack/react-query";
import { useDataLayer } from "#hooks/useDataLayer";
import { isRefusal } from "#utils/apiError";
import { refetchResources } from "#utils/queryClient";

/** A write that needs the network. `request(variables)` returns its axios config. */
export function useApiMutation({ request, resources = [], ...options }) {
  const { api, queryClient } = useDataLayer();
  return useMutation({
    async mutationFn(variables) {
      try {
        const { data } = await api.request(request(variables));
        await refetchResources(queryClient, resources);
        return data;
      } catch (error) {
        // A refusal often means that the screen showed outdated data.
        if (isRefusal(error)) refetchResources(queryClient, resources);
        throw error;
      }
    },
    ...options,
  });
}
