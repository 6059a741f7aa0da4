import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Screen } from "#components/ui/Screen";

/** Shown while a signed-in user's profile is neither cached nor loaded. */
export default function LaunchScreen({ meQuery }) {
  return (
    <Screen title="Twomorrow">
      <QueryBoundary query={meQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}
