import { useNavigation } from "@react-navigation/native";
import { CapsuleRow } from "#components/Capsules/CapsuleRow";
import { SealCapsuleButton } from "#components/Capsules/SealCapsuleButton";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Section } from "#components/ui/Section";
import { Skeleton } from "#components/ui/Skeleton";
import { Text } from "#components/ui/Text";
import { useWaitingCapsules } from "#hooks/useCapsules";
import { useLocalDate } from "#hooks/useNow";
import { CAPSULE_INTRODUCTION } from "#utils/capsuleTexts";

const MAX_ROW_COUNT = 3;

export function CapsulesCard() {
  const navigation = useNavigation();
  const today = useLocalDate();
  const { query, capsules } = useWaitingCapsules();
  const placeholder = query.data ? (
    <Text className="text-muted">{CAPSULE_INTRODUCTION}</Text>
  ) : (
    <QueryFallback
      compact
      query={query}
      skeleton={<Skeleton className="h-11" />}
    />
  );
  return (
    <Card>
      <Section
        title="Time capsules"
        action={
          <Chip
            label="See all"
            aria-label="See all capsules"
            onPress={() => navigation.navigate("Capsules")}
          />
        }
      >
        {capsules.length === 0 && placeholder}
        {capsules.slice(0, MAX_ROW_COUNT).map((capsule) => (
          <CapsuleRow key={capsule.id} capsule={capsule} today={today} />
        ))}
        <SealCapsuleButton variant="soft" />
      </Section>
    </Card>
  );
}
