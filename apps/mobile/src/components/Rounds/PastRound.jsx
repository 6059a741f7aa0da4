import Heart from "lucide-react-native/icons/heart";
import { RoundResponses } from "#components/Rounds/RoundResponses";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";
import { formatDate } from "#utils/format";

export function PastRound({ round }) {
  const isMatch = round.myResponse === round.partnerResponse;
  return (
    <Card>
      <Section
        title={formatDate(round.finishedAt)}
        className="gap-2"
        action={isMatch && <Chip icon={Heart} label="Same" />}
      >
        <Text variant="strong">Never have I ever {round.prompt}</Text>
      </Section>
      <RoundResponses round={round} />
    </Card>
  );
}
