import { QUIZ_MAX_SCORE } from "@twomorrow/rules";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Gradient } from "#components/ui/Gradient";
import { Text } from "#components/ui/Text";
import { useMembers } from "#hooks/useMembers";
import { useTw } from "#hooks/useTw";

const MARKER_SIZE = 28;

/** Places both partners between the trait's two poles. */
export function TraitScale({ trait }) {
  const tw = useTw();
  const [lower, higher] = useMembers()
    .map((member) => ({ ...member, score: trait.scores[member.key] }))
    .sort((first, second) => first.score - second.score);
  return (
    <View style={tw("gap-1.5 py-1")}>
      <Text variant="subheading" role="heading">
        {trait.label}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`From “${trait.lowLabel}” to “${trait.highLabel}”: ${lower.name} ${lower.score}, ${higher.name} ${higher.score}`}
      >
        <View style={tw("flex-row items-center")}>
          <View style={tw("absolute inset-x-0 h-2 rounded-full bg-brand/15")} />
          <View style={{ flexGrow: lower.score }} />
          <AvatarBadge avatar={lower.avatar} size={MARKER_SIZE} />
          <Gradient
            className="h-2"
            style={{ flexGrow: higher.score - lower.score }}
          />
          <AvatarBadge avatar={higher.avatar} size={MARKER_SIZE} />
          <View style={{ flexGrow: QUIZ_MAX_SCORE - higher.score }} />
        </View>
        <View style={tw("mt-0.5 flex-row justify-between gap-3")}>
          <Text variant="caption" className="shrink font-bold text-label">
            {trait.lowLabel}
          </Text>
          <Text
            variant="caption"
            className="shrink text-right font-bold text-label"
          >
            {trait.highLabel}
          </Text>
        </View>
      </View>
      <Text>{trait.description}</Text>
    </View>
  );
}
