import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useListener } from "#hooks/useListener";
import { useServices } from "#hooks/useServices";
import { refetchResources } from "#utils/queryClient";

/** Reminders and nudges are both about Today: one that arrives refreshes it, and a tap opens it. */
export function useNotificationListener() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  useListener(push.onReceive, ({ wasTapped }) => {
    refetchResources(queryClient, ["today"]);
    if (wasTapped)
      navigation.navigate("Tabs", { screen: "Today" }, { pop: true });
  });
}
