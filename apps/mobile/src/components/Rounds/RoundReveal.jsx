import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { View } from "react-native";
import { RoundResponses } from "#components/Rounds/RoundResponses";
import { Button } from "#components/ui/Button";
import { Reveal } from "#components/ui/Reveal";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useRoundMutations } from "#hooks/useRounds";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import { describeOutcome } from "./roundTexts.js";

export function RoundReveal({ round }) {
  const tw = useTw();
  const { haptics } = useServices();
  const { partner } = useCouple();
  const { seenMutation } = useRoundMutations(round);

  useFocusEffect(
    useCallback(() => {
      haptics.playSuccess();
    }, [haptics]),
  );

  return (
    <Reveal spring className="gap-3">
      <RoundResponses round={round} />
      <View style={tw("flex-row items-center gap-3")}>
        <Text variant="caption" aria-live="polite" className="flex-1">
          {describeOutcome(round, partner.name)}
        </Text>
        <Button
          label="Next round"
          small
          loading={seenMutation.isPending}
          onPress={() => seenMutation.mutate()}
        />
      </View>
    </Reveal>
  );
}
