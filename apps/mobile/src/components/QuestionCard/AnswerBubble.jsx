import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

/** `children` follow the text inside the bubble. */
export function AnswerBubble({ author, text, children }) {
  const tw = useTw();
  return (
    <View style={tw("flex-row gap-2")}>
      <AvatarBadge
        avatar={author.avatar}
        label={author.name}
        className="mt-0.5"
      />
      <View style={tw("flex-1 gap-2 rounded-field bg-soft px-3 py-2")}>
        <Text selectable className="py-px">
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}
