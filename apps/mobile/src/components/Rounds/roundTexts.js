export function getResponseLabel(response) {
  return response ? "I have" : "I haven’t";
}

export function describeOpenRound(round, partnerName) {
  if (round.partnerResponded)
    return `${partnerName} has tapped. Yours reveals both.`;
  if (round.myResponse !== null) return `Hidden until ${partnerName} taps too.`;
  return "Revealed once you’ve both tapped.";
}

export function describeOutcome({ myResponse, partnerResponse }, partnerName) {
  if (myResponse && partnerResponse) return "You both have. Swap stories?";
  if (myResponse) return "You have a story to tell.";
  if (partnerResponse) return `${partnerName} has a story to tell.`;
  return "Neither of you has.";
}
