// Keeps one large group from filling all that the first items leave.
const MAX_PREFERRED_COUNT = 4;

/** Transposes `lists`: round n holds the nth item of every list that has one. */
function listRounds(lists) {
  const length = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length }, (_, index) =>
    lists.filter((list) => index < list.length).map((list) => list[index]),
  );
}

export function interleaveLists(lists) {
  return listRounds(lists).flat();
}

function sampleEvenly(items, maxCount) {
  const length = Math.min(items.length, maxCount);
  return Array.from(
    { length },
    (_, index) => items[Math.floor(((index + 0.5) * items.length) / length)],
  );
}

/**
 * Selects up to `maxCount` items from `groups`, in their original order.
 * Every group's first item is taken first, then a few that pass `isPreferred`, then the rest.
 */
export function selectAcrossGroups(groups, maxCount, isPreferred) {
  const rounds = [
    groups.flatMap((group) => group.slice(0, 1)),
    ...listRounds(
      groups.map((group) =>
        group.filter(isPreferred).slice(0, MAX_PREFERRED_COUNT),
      ),
    ),
    ...listRounds(groups),
  ];
  const selected = new Set();
  for (const round of rounds) {
    const remainingItems = round.filter((item) => !selected.has(item));
    for (const item of sampleEvenly(remainingItems, maxCount - selected.size)) {
      selected.add(item);
    }
  }
  return groups.flat().filter((item) => selected.has(item));
}
