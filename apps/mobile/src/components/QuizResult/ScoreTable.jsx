import { View } from "react-native";
import { Text } from "#components/ui/Text";
import { useMembers } from "#hooks/useMembers";
import { useTw } from "#hooks/useTw";
import {
  describeLargestChange,
  describeScores,
  formatChange,
} from "./scoreTexts.js";

function ScoreCell({ score, change }) {
  const tw = useTw();
  return (
    <View style={tw("flex-3 flex-row flex-wrap items-center gap-x-1")}>
      <Text variant="strong" className="min-w-7">
        {score}
      </Text>
      {Boolean(change) && (
        <View style={tw("rounded-full bg-soft px-1.5 py-0.5")}>
          <Text className="font-black text-label text-accent">
            {formatChange(change)}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Both partners' scores per trait, with the change since the quiz before if there was one. */
export function ScoreTable({ traits }) {
  const tw = useTw();
  const members = useMembers();
  return (
    <View>
      {traits[0].changes && (
        <Text className="pb-2">{describeLargestChange(traits, members)}</Text>
      )}
      <View aria-hidden style={tw("flex-row pb-1")}>
        <View style={tw("flex-4")} />
        {members.map(({ key, name }) => (
          <Text
            key={key}
            variant="caption"
            numberOfLines={1}
            className="flex-3 font-bold"
          >
            {name}
          </Text>
        ))}
      </View>
      {traits.map((trait) => (
        <View
          key={trait.id}
          accessible
          role="group"
          aria-label={describeScores(trait, members)}
          style={tw("flex-row items-center border-t border-line py-2")}
        >
          <Text className="flex-4 text-caption">{trait.label}</Text>
          {members.map(({ key }) => (
            <ScoreCell
              key={key}
              score={trait.scores[key]}
              change={trait.changes?.[key]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
