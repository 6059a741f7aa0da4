import { useIsFetching } from "@tanstack/react-query";
import { CalendarActions } from "#components/Calendar/CalendarActions";
import { CalendarPane } from "#components/Calendar/CalendarPane";
import { GoalActions } from "#components/Goals/GoalActions";
import { GoalsPane } from "#components/Goals/GoalsPane";
import { IdeasPane } from "#components/Ideas/IdeasPane";
import { TodosPane } from "#components/Todos/TodosPane";
import { Screen } from "#components/ui/Screen";
import { SegmentedControl } from "#components/ui/SegmentedControl";
import { PlanPrefetch } from "#components/Us/PlanPrefetch";
import { WishActions } from "#components/Wishes/WishActions";
import { WishesPane } from "#components/Wishes/WishesPane";

// Each value is also the root of that pane's query keys.
const SEGMENTS = [
  { value: "todos", label: "To-dos", Pane: TodosPane },
  {
    value: "events",
    label: "Calendar",
    Pane: CalendarPane,
    Actions: CalendarActions,
  },
  {
    value: "wishes",
    label: "Wishlists",
    Pane: WishesPane,
    Actions: WishActions,
  },
  { value: "goals", label: "Savings", Pane: GoalsPane, Actions: GoalActions },
  { value: "ideas", label: "Ideas", Pane: IdeasPane },
];

export default function UsScreen({ navigation, route }) {
  const segment = route.params?.segment ?? "todos";
  const { Pane, Actions } = SEGMENTS.find(({ value }) => value === segment);
  const refetchCount = useIsFetching({
    queryKey: [segment],
    predicate: (query) => query.state.data !== undefined,
  });

  return (
    <Screen
      title="Us"
      scroll={false}
      refreshing={refetchCount > 0}
      actions={Actions && <Actions />}
      header={
        <SegmentedControl
          label="Shared lists"
          options={SEGMENTS}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      }
    >
      <Pane />
      <PlanPrefetch />
    </Screen>
  );
}
