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
 * No group gets a second item before every group has its first.
 */
export function selectAcrossGroups(groups, maxCount) {
  const selected = new Set();
  for (const round of listRounds(groups)) {
    for (const item of sampleEvenly(round, maxCount - selected.size)) {
      selected.add(item);
    }
  }
  return groups.flat().filter((item) => selected.has(item));
}
