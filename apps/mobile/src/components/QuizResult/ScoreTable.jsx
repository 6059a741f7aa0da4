import { View } from "react-native";
import { Text } from "#components/ui/Text";
import { useMembers } from "#hooks/useMembers";
import { useTw } from "#hooks/useTw";

function formatChange(change) {
  if (change === 0) return "same";
  return change > 0 ? `+${change}` : `−${-change}`;
}

function describeRow({ label, scores, changes }, members) {
  const cells = members.map(({ key, name }) => {
    const change = changes ? ` (${formatChange(changes[key])})` : "";
    return `${name} ${scores[key]}${change}`;
  });
  return `${label}: ${cells.join(", ")}`;
}

function ScoreCell({ score, change }) {
  const tw = useTw();
  return (
    <View style={tw("flex-3 flex-row flex-wrap items-center gap-x-1")}>
      <Text variant="strong" className="min-w-7">
        {score}
      </Text>
      {change !== undefined && (
        <View
          style={tw("rounded-full px-1.5 py-0.5", change !== 0 && "bg-soft")}
        >
          <Text
            className={[
              "text-label",
              change === 0 ? "text-muted" : "font-black text-accent",
            ]}
          >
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
          aria-label={describeRow(trait, members)}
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
