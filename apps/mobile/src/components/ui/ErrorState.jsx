import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { EmptyState } from "#components/ui/EmptyState";

export function ErrorState({ error, onRetry }) {
  return (
    <EmptyState
      icon={CloudAlert}
      title="That didn’t load"
      message={error.message}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
