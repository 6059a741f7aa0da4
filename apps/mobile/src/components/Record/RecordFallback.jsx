import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "#components/ui/EmptyState";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Screen } from "#components/ui/Screen";

/** The screen of a record that `query` has not loaded. `emptyStateProps` explain one that `isDeleted`. */
export function RecordFallback({
  screenTitle,
  query,
  isDeleted,
  ...emptyStateProps
}) {
  const navigation = useNavigation();
  return (
    <Screen title={screenTitle} back>
      {isDeleted ? (
        <EmptyState
          {...emptyStateProps}
          actionLabel="Take me back"
          onAction={navigation.popToTop}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
