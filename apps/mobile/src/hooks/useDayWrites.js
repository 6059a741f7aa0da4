import { useOutbox } from "#hooks/useOutbox";
import { usePendingWrites } from "#hooks/usePendingWrites";
import {
  applyDayWrite,
  buildAnswerWrite,
  buildReactionWrite,
  buildReplyWrite,
  DAY_WRITE_KINDS,
} from "#utils/dayWrites";

export function useDayWithPendingWrites(day) {
  return usePendingWrites(DAY_WRITE_KINDS).reduce(applyDayWrite, day);
}

export function useDayWrites(day) {
  const outbox = useOutbox();
  return {
    sendAnswer: (text) => outbox.submit(buildAnswerWrite(day, text)),
    sendReply: (text) => outbox.submit(buildReplyWrite(day, text)),
    removeReply: () => outbox.enqueue(buildReplyWrite(day, null)),
    setReaction: (reaction) =>
      outbox.enqueue(buildReactionWrite(day, reaction)),
  };
}
