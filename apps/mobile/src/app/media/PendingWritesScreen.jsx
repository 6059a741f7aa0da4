import CloudCheck from "lucide-react-native/icons/cloud-check";
import { FlatList } from "react-native";
import { PendingWriteCard } from "#components/PendingWrites/PendingWriteCard";
import { Button } from "#components/ui/Button";
import { EmptyState } from "#components/ui/EmptyState";
import { Screen } from "#components/ui/Screen";
import { Text } from "#components/ui/Text";
import { useOutbox } from "#hooks/useOutbox";
import { useUnsentWrites } from "#hooks/usePendingWrites";
import { useScrollProps } from "#hooks/useScrollProps";

export default function PendingWritesScreen() {
  const outbox = useOutbox();
  const scrollProps = useScrollProps();
  const writes = useUnsentWrites();
  const failedWrites = writes.filter(({ status }) => status === "failed");
  const waitingWrites = writes.filter(({ status }) => status !== "failed");

  function retryAll() {
    failedWrites.forEach(({ id }) => outbox.retry(id));
  }

  return (
    <Screen
      title="Waiting to send"
      back
      scroll={false}
      footer={
        failedWrites.length > 1 && (
          <Button label="Retry all" onPress={retryAll} />
        )
      }
    >
      <FlatList
        data={[...failedWrites, ...waitingWrites]}
        renderItem={({ item }) => <PendingWriteCard write={item} />}
        ListHeaderComponent={
          writes.length > 0 && (
            <Text variant="caption" className="text-center">
              Safe on this phone until they’re sent.
            </Text>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            title="Everything is sent"
            message="Whatever you add without signal waits here, and goes as soon as it can."
          />
        }
        {...scrollProps}
      />
    </Screen>
  );
}
