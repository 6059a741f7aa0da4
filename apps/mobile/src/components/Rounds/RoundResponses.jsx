import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Text } from "#components/ui/Text";
import { useMembers } from "#hooks/useMembers";
import { useTw } from "#hooks/useTw";
import { getResponseLabel } from "./roundTexts.js";

export function RoundResponses({ round }) {
  const tw = useTw();
  const members = useMembers();
  const labels = {
    mine: getResponseLabel(round.myResponse),
    partner: getResponseLabel(round.partnerResponse),
  };
  return (
    <View style={tw("flex-row gap-2")}>
      {members.map(({ key, name, avatar }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={`${name}: ${labels[key]}`}
          style={tw(
            "flex-1 flex-row items-center gap-1.5 rounded-button bg-soft py-2 pl-2 pr-1",
          )}
        >
          <AvatarBadge avatar={avatar} size={32} />
          <View style={tw("flex-1")}>
            <Text variant="caption" numberOfLines={1} className="text-label">
              {name}
            </Text>
            <Text className="font-black text-accent">{labels[key]}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}
