import { useNavigation } from "@react-navigation/native";
import History from "lucide-react-native/icons/history";
import { OpenRound } from "#components/Rounds/OpenRound";
import { RoundReveal } from "#components/Rounds/RoundReveal";
import { Card } from "#components/ui/Card";
import { IconButton } from "#components/ui/IconButton";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Reveal } from "#components/ui/Reveal";
import { Section } from "#components/ui/Section";
import { Skeleton } from "#components/ui/Skeleton";
import { Text } from "#components/ui/Text";

function RoundSkeleton() {
  return (
    <>
      <Skeleton className="h-14" />
      <Skeleton className="h-13" />
      <Skeleton className="h-9 w-2/3" />
    </>
  );
}

export function RoundCard({ query }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Section
        title="Never have I ever"
        className={query.data && "gap-1"}
        action={
          <IconButton
            icon={History}
            label="Past rounds"
            variant="plain"
            className="-my-1 -mr-3"
            onPress={() => navigation.navigate("RoundHistory")}
          />
        }
      >
        <QueryBoundary compact query={query} skeleton={<RoundSkeleton />}>
          {(round) => (
            <Reveal key={round.id} className="gap-3">
              <Text variant="heading">…{round.prompt}</Text>
              {round.state === "finished" ? (
                <RoundReveal round={round} />
              ) : (
                <OpenRound round={round} />
              )}
            </Reveal>
          )}
        </QueryBoundary>
      </Section>
    </Card>
  );
}
