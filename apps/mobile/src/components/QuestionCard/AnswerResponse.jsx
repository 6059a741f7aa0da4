import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";
import { REACTION_OPTIONS } from "./reactionOptions.js";

/** What `author` made of the other's answer: a reaction, a reply or both. */
export function AnswerResponse({ author, reaction, reply }) {
  const tw = useTw();
  const option = REACTION_OPTIONS.find(({ value }) => value === reaction);
  if (!option && !reply) return null;
  return (
    <View
      style={tw(
        "-ml-1 max-w-full flex-row gap-1.5 self-start rounded-field bg-surface py-1 pl-1 pr-2.5",
      )}
    >
      <AvatarBadge avatar={author.avatar} label={author.name} size={22} />
      {option && (
        <View
          accessible
          role="img"
          aria-label={option.label}
          style={tw("pt-[3px]")}
        >
          <Icon
            icon={option.icon}
            fill={option.fill}
            color="accent"
            size={16}
          />
        </View>
      )}
      <Text selectable className="shrink pt-0.5 text-caption">
        {reply ?? option.caption}
      </Text>
    </View>
  );
}
