import { useNavigation } from "@react-navigation/native";
import { useApiMutation } from "#hooks/useApiMutation";
import { useCouple } from "#hooks/useCouple";
import { useServices } from "#hooks/useServices";
import { showErrorToast } from "#utils/toasts";

export function useGoDeeper(day) {
  const navigation = useNavigation();
  const { premium } = useCouple();
  const { subscription } = useServices();
  const { mutate, isPending } = useApiMutation({
    request: () => ({ method: "POST", url: `/days/${day.id}/deeper` }),
    resources: ["today", "me"],
    onError: showErrorToast,
  });
  const isSwappable =
    day.state === "open" && !day.myAnswer && !day.question.premium;

  return {
    isAvailable: isSwappable && (premium || Boolean(subscription)),
    isPending,
    goDeeper: () => (premium ? mutate() : navigation.navigate("Subscription")),
  };
}
