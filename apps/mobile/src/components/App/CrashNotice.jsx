import { useQueryClient } from "@tanstack/react-query";
import Wrench from "lucide-react-native/icons/wrench";
import { EmptyState } from "#components/ui/EmptyState";
import { Screen } from "#components/ui/Screen";
import { useIsOnline } from "#hooks/useIsOnline";
import { removeCoupleQueries } from "#utils/coupleCache";

export function CrashNotice({ onRestart }) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function handleRestart() {
    // A cached response may be the cause. Offline it is the only copy, so it stays.
    if (isOnline) removeCoupleQueries(queryClient);
    onRestart();
  }

  return (
    <Screen className="grow justify-center">
      <EmptyState
        icon={Wrench}
        title="Something went wrong"
        message="That was our fault. Your drafts are still here."
        actionLabel="Back to Twomorrow"
        onAction={handleRestart}
      />
    </Screen>
  );
}
