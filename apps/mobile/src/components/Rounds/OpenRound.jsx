import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Button } from "#components/ui/Button";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useRoundMutations } from "#hooks/useRounds";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import { describeOpenRound, getResponseLabel } from "./roundTexts.js";

export function OpenRound({ round }) {
  const tw = useTw();
  const { haptics } = useServices();
  const { partner } = useCouple();
  const { responseMutation, skipMutation } = useRoundMutations(round);
  const isBusy = responseMutation.isPending || skipMutation.isPending;
  const selectedResponse = responseMutation.isPending
    ? responseMutation.variables.response
    : round.myResponse;

  function submitResponse(response) {
    if (isBusy) return;
    haptics.playSelection();
    responseMutation.mutate({ response });
  }

  return (
    <>
      <View
        role="radiogroup"
        aria-label="Your answer"
        style={tw("flex-row gap-3")}
      >
        {[true, false].map((response) => (
          <Button
            key={String(response)}
            role="radio"
            aria-checked={response === selectedResponse}
            label={getResponseLabel(response)}
            variant={response === selectedResponse ? "primary" : "soft"}
            className="flex-1 px-2"
            onPress={() => submitResponse(response)}
          />
        ))}
      </View>
      <View style={tw("-mb-1 flex-row items-center gap-2")}>
        <AvatarBadge avatar={partner.avatar} size={32} />
        <Text variant="caption" aria-live="polite" className="flex-1">
          {describeOpenRound(round, partner.name)}
        </Text>
        <Button
          label="Skip"
          variant="ghost"
          small
          className="-mr-2 px-2"
          disabled={skipMutation.isPending}
          onPress={() => skipMutation.mutate()}
        />
      </View>
    </>
  );
}
