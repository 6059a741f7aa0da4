import { Button } from "#components/ui/Button";
import { usePurchase } from "#hooks/usePurchase";

export function PurchaseActions() {
  const { hasPurchased, purchase, restore } = usePurchase();
  return (
    <>
      {!hasPurchased && (
        <Button
          label="Subscribe for both of you"
          loading={purchase.isPending}
          disabled={restore.isPending}
          onPress={() => purchase.mutate()}
        />
      )}
      <Button
        label="Restore a purchase"
        variant={hasPurchased ? "primary" : "ghost"}
        loading={restore.isPending}
        disabled={purchase.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  );
}
