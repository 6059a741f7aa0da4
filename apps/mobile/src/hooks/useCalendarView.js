import { useNavigation, useRoute } from "@react-navigation/native";
import { useLocalDate } from "#hooks/useNow";

/** What the calendar shows. It lives in the route, which the header's actions and the pane share. */
export function useCalendarView() {
  const navigation = useNavigation();
  const { isAgenda = false, pickedDate } = useRoute().params ?? {};
  const today = useLocalDate();
  const selectedDate = (!isAgenda && pickedDate) || today;
  return {
    today,
    isAgenda,
    selectedDate,
    selectDate: (date) => navigation.setParams({ pickedDate: date }),
    toggleAgenda: () => navigation.setParams({ isAgenda: !isAgenda }),
    openNewEvent: () =>
      navigation.navigate("EventEditor", { date: selectedDate }),
  };
}
