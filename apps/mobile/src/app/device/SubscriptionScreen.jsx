import { PremiumBenefits } from "#components/Subscription/PremiumBenefits";
import { PremiumStatusCard } from "#components/Subscription/PremiumStatusCard";
import { PurchaseActions } from "#components/Subscription/PurchaseActions";
import { Screen } from "#components/ui/Screen";
import { useCouple } from "#hooks/useCouple";
import { useServices } from "#hooks/useServices";

export default function SubscriptionScreen() {
  const { subscription } = useServices();
  const { premium } = useCouple();
  return (
    <Screen
      back
      title="Subscription"
      footer={subscription && !premium && <PurchaseActions />}
    >
      <PremiumStatusCard />
      <PremiumBenefits />
    </Screen>
  );
}
