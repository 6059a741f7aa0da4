import { formatMoney } from "@twomorrow/rules";
import { formatCount } from "#utils/format";

export function joinDetails(details) {
  return details.filter(Boolean).join(" · ");
}

/** For example "Bracciano · 14 photos · voice note". */
export function describeContents({ placeName, attachments, voice }) {
  const counts = ["photo", "video"].map((kind) => {
    const { length } = attachments.filter((other) => other.kind === kind);
    return length > 0 && formatCount(length, kind);
  });
  return joinDetails([placeName, ...counts, voice && "voice note"]);
}

/** For example "Photo 3 of 14". */
export function describeAttachment(attachments, index) {
  const noun = attachments[index].kind === "video" ? "Video" : "Photo";
  return `${noun} ${index + 1} of ${attachments.length}`;
}

/** One sentence for each currency in which somebody owes. */
export function describeBalances(balances, partnerName) {
  const sentences = balances
    .filter(({ balanceCents }) => balanceCents !== 0)
    .map(({ balanceCents, currency }) => {
      const amount = formatMoney(Math.abs(balanceCents), currency);
      return balanceCents > 0
        ? `${partnerName} owes you ${amount}`
        : `You owe ${partnerName} ${amount}`;
    });
  return sentences.length > 0 ? sentences : ["You’re even"];
}
