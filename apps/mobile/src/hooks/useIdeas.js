import { useApiQuery } from "#hooks/useApiQuery";
import { useEventWrites } from "#hooks/useEventWrites";
import { useNow } from "#hooks/useNow";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { formatWallTime } from "#utils/calendar/wallTimes";
import { createId } from "#utils/createId";
import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";

/** The gaps that are still open: not over, and not taken by an idea that waits in the outbox. */
export function useIdeas() {
  const now = useNow();
  const query = useApiQuery({ queryKey: ["ideas"], url: "/ideas" });
  const writes = useEventWrites();
  const plannedGapIds = usePendingWrites("event")
    .reduce(applyRecordWrite, [])
    .map(({ gapId }) => gapId);
  const gaps = query.data?.gaps
    .map((gap) => ({
      ...gap,
      id: `${gap.start}/${gap.end}`,
      ideas: gap.ideas.filter(({ end }) => new Date(end) > now),
    }))
    .filter(({ id, ideas }) => ideas.length > 0 && !plannedGapIds.includes(id));

  /** Adds `idea` to the calendar and returns a function that removes it again. */
  async function planIdea(gap, idea) {
    const event = {
      id: createId(),
      title: idea.title,
      note: idea.text,
      start: formatWallTime(idea.start),
      end: formatWallTime(idea.end),
    };
    await writes.createRecord(event, { gapId: gap.id });
    return () => writes.deleteRecord(event);
  }

  return { query, gaps, planIdea };
}
