import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { showToast } from "#utils/toasts";

/** Says that the draft was kept when the screen is left, except during an action passed to the result. */
export function useDraftToast(hasDraft) {
  const navigation = useNavigation();
  const isSuppressed = useRef(false);

  useEffect(() => {
    if (!hasDraft) return undefined;
    return navigation.addListener("beforeRemove", () => {
      if (!isSuppressed.current) showToast("Kept as a draft");
    });
  }, [hasDraft, navigation]);

  return async function runWithoutToast(action) {
    isSuppressed.current = true;
    try {
      await action();
    } finally {
      isSuppressed.current = false;
    }
  };
}
