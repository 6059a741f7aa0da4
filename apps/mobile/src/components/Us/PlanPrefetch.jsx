import { useCalendar } from "#hooks/useCalendar";
import { useCouple } from "#hooks/useCouple";
import { useGoals } from "#hooks/useGoals";
import { useMe } from "#hooks/useMe";
import { useLocalDate } from "#hooks/useNow";
import { useWishes } from "#hooks/useWishes";

/** Keeps the hidden panes cached and current, so that they open at once and offline. */
export function PlanPrefetch() {
  useCalendar(useLocalDate().slice(0, 7));
  useWishes(useMe().id);
  useWishes(useCouple().partner.id);
  useGoals();
  return null;
}
