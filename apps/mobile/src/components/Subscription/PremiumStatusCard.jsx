import { CoupleAvatars } from "#components/Avatar/CoupleAvatars";
import { Card } from "#components/ui/Card";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useCoupleAvatars } from "#hooks/useCoupleAvatars";
import { formatDate } from "#utils/format";

function describeCoverage({ premium, premiumUntil, premiumBuyerId, partner }) {
  if (!premium) {
    return `You’re on the free plan. One subscription covers you and ${partner.name}.`;
  }
  const coverage = `covers you both until ${formatDate(premiumUntil)}.`;
  if (!premiumBuyerId) return `Premium ${coverage}`;
  const buyer = premiumBuyerId === partner.id ? `${partner.name}’s` : "Your";
  return `${buyer} subscription ${coverage}`;
}

export function PremiumStatusCard() {
  const couple = useCouple();
  const avatars = useCoupleAvatars();
  return (
    <Card className="items-center gap-2 pb-0 pt-5">
      <Text variant="label">Twomorrow Premium</Text>
      <Text variant="heading" role="heading" className="text-center">
        {couple.premium ? "You’re both covered" : "Go a little deeper"}
      </Text>
      <Text className="mb-1 w-full text-center text-muted">
        {describeCoverage(couple)}
      </Text>
      <CoupleAvatars {...avatars} height={120} />
    </Card>
  );
}
