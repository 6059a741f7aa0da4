import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { MemoryRow } from "#components/Memories/MemoryRow";
import { NextPageButton } from "#components/Record/NextPageButton";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Section } from "#components/ui/Section";
import { Skeleton } from "#components/ui/Skeleton";
import { Text } from "#components/ui/Text";
import { useMemories } from "#hooks/useMemories";

function EmptyContent({ query }) {
  if (!query.data) {
    return (
      <QueryFallback
        compact
        query={query}
        skeleton={<Skeleton className="h-11" />}
      />
    );
  }
  return (
    <Text variant="caption">
      The photos and stories of this trip will gather here.
    </Text>
  );
}

export function TripMemories({ tripId }) {
  const navigation = useNavigation();
  const { query, memories } = useMemories({ tripId });
  return (
    <Card>
      <Section title="Memories">
        {memories.map((memory) => (
          <MemoryRow key={memory.id} memory={memory} />
        ))}
        {memories.length === 0 && <EmptyContent query={query} />}
        <NextPageButton query={query} label="Show earlier memories" />
        <Button
          label="Add a memory"
          icon={Plus}
          variant="soft"
          onPress={() => navigation.navigate("MemoryEditor", { tripId })}
        />
      </Section>
    </Card>
  );
}
