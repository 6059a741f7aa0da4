import { isHugging } from "@twomorrow/rules";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { useToday } from "#hooks/useToday";

/** The arguments of CoupleAvatars and renderCoupleSvg for this couple today. */
export function useCoupleAvatars() {
  const { data: today } = useToday();
  return {
    left: useMe().avatar,
    right: useCouple().partner.avatar,
    hugging: Boolean(today) && isHugging(today),
  };
}
