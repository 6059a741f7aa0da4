import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirmDiscard } from "#utils/confirm";

/** Asks before leaving while `isDirty`. Call the returned function to leave after a save. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeave() {
    isLeaveAllowed.current = true;
  };
}
