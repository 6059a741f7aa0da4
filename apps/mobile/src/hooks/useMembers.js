import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";

/** The viewer and then the partner. `key` selects each one's value from a `{ mine, partner }` pair. */
export function useMembers() {
  const me = useMe();
  const { partner } = useCouple();
  return [
    { key: "mine", id: me.id, name: "You", avatar: me.avatar },
    {
      key: "partner",
      id: partner.id,
      name: partner.name,
      avatar: partner.avatar,
    },
  ];
}
