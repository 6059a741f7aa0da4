import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Shuffle from "lucide-react-native/icons/shuffle";
import { useState } from "react";
import { View } from "react-native";
import { IdeaTimes } from "#components/Ideas/IdeaTimes";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { Reveal } from "#components/ui/Reveal";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import { formatRelativeDate, formatTimeRange } from "#utils/calendar/eventText";
import { formatLocalDate } from "#utils/format";

export function GapCard({ gap, today, onPlan }) {
  const tw = useTw();
  const { haptics } = useServices();
  const [skipCount, setSkipCount] = useState(0);
  const idea = gap.ideas[skipCount % gap.ideas.length];

  function showNextIdea() {
    haptics.playSelection();
    setSkipCount(skipCount + 1);
  }

  return (
    <Card>
      <Section
        title={formatRelativeDate(formatLocalDate(gap.start), today)}
        action={
          <Text className="font-bold text-label text-muted">
            Free {formatTimeRange(gap)}
          </Text>
        }
      />
      <View aria-live="polite">
        <Reveal key={idea.id} className="gap-2">
          <Text variant="heading" role="heading" aria-level={2}>
            {idea.title}
          </Text>
          <Text>{idea.text}</Text>
          <IdeaTimes
            idea={idea}
            partnerUtcOffsetMinutes={gap.partnerUtcOffsetMinutes}
          />
        </Reveal>
      </View>
      <View style={tw("flex-row flex-wrap gap-2")}>
        <Button
          label="Another"
          icon={Shuffle}
          variant="soft"
          small
          className="grow"
          disabled={gap.ideas.length === 1}
          onPress={showNextIdea}
        />
        <Button
          label="Plan it"
          icon={CalendarPlus}
          small
          className="grow"
          onPress={() => onPlan(idea)}
        />
      </View>
    </Card>
  );
}
