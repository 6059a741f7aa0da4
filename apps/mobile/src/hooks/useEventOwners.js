import { useMembers } from "#hooks/useMembers";

/** Whom an event can belong to. `id` is its `ownerId`, and `color` a theme token. */
export function useEventOwners() {
  const [me, partner] = useMembers();
  return [
    { id: null, label: "Ours", color: "magenta", members: [me, partner] },
    { id: me.id, label: "Mine", color: "accent", members: [me] },
    {
      id: partner.id,
      label: `${partner.name}’s`,
      color: "success",
      members: [partner],
    },
  ];
}

export function useEventOwner({ ownerId }) {
  return useEventOwners().find(({ id }) => id === ownerId);
}
