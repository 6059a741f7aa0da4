import { useNavigation } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import { memo } from "react";
import { View } from "react-native";
import { BalanceChips } from "#components/Expenses/BalanceChips";
import { MemoryCover } from "#components/Memories/MemoryCover";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";
import { describeContents } from "#utils/memories/descriptions";

export const MemoryCard = memo(function MemoryCard({ memory, isCycling }) {
  const tw = useTw();
  const navigation = useNavigation();
  const contents = describeContents(memory);
  const hasExcerpt = memory.attachments.length === 0 && memory.text !== "";
  const hasExpenses = memory.expenses.length > 0;
  const hasReplacedText = memory.replacedTexts.length > 0;
  return (
    <Card
      className="gap-0 p-0"
      onPress={() => navigation.navigate("Memory", { id: memory.id })}
    >
      <MemoryCover key={memory.coverId} memory={memory} isCycling={isCycling} />
      <View style={tw("px-4 py-3.5")}>
        <Text variant="subheading" numberOfLines={2}>
          {memory.title}
        </Text>
        {contents !== "" && (
          <Text variant="caption" numberOfLines={2}>
            {contents}
          </Text>
        )}
        {hasExcerpt && (
          <Text numberOfLines={3} className="mt-1.5">
            {memory.text}
          </Text>
        )}
        {(hasExpenses || hasReplacedText) && (
          <View style={tw("mt-2.5 flex-row flex-wrap gap-2")}>
            {hasExpenses && <BalanceChips memory={memory} />}
            {hasReplacedText && (
              <Chip icon={PenLine} label="Your version was kept" />
            )}
          </View>
        )}
      </View>
    </Card>
  );
});
