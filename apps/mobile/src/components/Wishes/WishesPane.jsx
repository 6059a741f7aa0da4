import Gift from "lucide-react-native/icons/gift";
import { GroupHeading } from "#components/Record/GroupHeading";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { WishCard } from "#components/Wishes/WishCard";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { useWishes } from "#hooks/useWishes";
import { useWishlistView } from "#hooks/useWishlistView";

export function WishesPane() {
  const me = useMe();
  const { partner } = useCouple();
  const { owner, selectOwner, openEditor } = useWishlistView();
  const isMine = owner === "me";
  const { query, wishes } = useWishes(isMine ? me.id : partner.id);

  function renderWish({ item: wish, index }) {
    const isFirstFulfilled = wish.fulfilled && !wishes[index - 1]?.fulfilled;
    return (
      <>
        {isFirstFulfilled && <GroupHeading>Fulfilled</GroupHeading>}
        <WishCard
          wish={wish}
          onEdit={isMine ? () => openEditor(wish) : undefined}
        />
      </>
    );
  }

  return (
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
          onChange={selectOwner}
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
          actionLabel={isMine ? "Add your first wish" : undefined}
          onAction={openEditor}
        />
      }
    />
  );
}
