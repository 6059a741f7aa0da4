export function formatChange(change) {
  return change > 0 ? `+${change}` : `−${-change}`;
}

export function describeScores({ label, scores, changes }, members) {
  const cells = members.map(({ key, name }) => {
    const change = changes?.[key] ? ` (${formatChange(changes[key])})` : "";
    return `${name} ${scores[key]}${change}`;
  });
  return `${label}: ${cells.join(", ")}`;
}

/** One sentence for each member, naming the pole that they moved towards most. */
export function describeLargestChange(traits, members) {
  const sentences = members.map(({ key, name }) => {
    const [{ changes, lowLabel, highLabel }] = [...traits].sort(
      (first, second) =>
        Math.abs(second.changes[key]) - Math.abs(first.changes[key]),
    );
    if (changes[key] === 0) return `${name} stayed the same.`;
    return `${name} moved most towards “${changes[key] > 0 ? highLabel : lowLabel}”.`;
  });
  return sentences.join(" ");
}
