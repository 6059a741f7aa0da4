import { useNavigation } from "@react-navigation/native";
import Gift from "lucide-react-native/icons/gift";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { Text } from "#components/ui/Text";
import { WishCard } from "#components/Wishes/WishCard";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { useTw } from "#hooks/useTw";
import { useWishes } from "#hooks/useWishes";

export function WishesPane() {
  const tw = useTw();
  const navigation = useNavigation();
  const { partner } = useCouple();
  const [owner, setOwner] = useState("me");
  // Both lists stay mounted, so that both are cached for offline use.
  const lists = { me: useWishes(useMe().id), partner: useWishes(partner.id) };
  const { query, wishes } = lists[owner];
  const isMine = owner === "me";
  const openEditor = (wish) => navigation.navigate("WishEditor", { wish });

  function renderWish({ item: wish, index }) {
    const isFirstFulfilled = wish.fulfilled && !wishes[index - 1]?.fulfilled;
    return (
      <View style={tw("gap-2")}>
        {isFirstFulfilled && (
          <Text variant="label" role="heading" className="mt-2">
            Fulfilled
          </Text>
        )}
        <WishCard
          wish={wish}
          onEdit={isMine ? () => openEditor(wish) : undefined}
        />
      </View>
    );
  }

  return (
    <View style={tw("flex-1")}>
      <PagedList
        query={query}
        items={wishes}
        renderItem={renderWish}
        header={
          <ChoiceChips
            label="Whose wishlist"
            hideLabel
            options={[
              { value: "me", label: "Mine" },
              { value: "partner", label: `${partner.name}’s` },
            ]}
            value={owner}
            onChange={setOwner}
          />
        }
        empty={
          <EmptyState
            icon={Gift}
            title={isMine ? "Drop a hint" : "No wishes yet"}
            message={
              isMine
                ? `A book, a day out, breakfast in bed. ${partner.name} can see this list.`
                : `Whatever ${partner.name} wishes for will show up here.`
            }
          />
        }
      />
      {isMine && (
        <Button
          label="Add a wish"
          icon={Plus}
          onPress={() => openEditor()}
          className="mx-4 mb-3 mt-2"
        />
      )}
    </View>
  );
}
