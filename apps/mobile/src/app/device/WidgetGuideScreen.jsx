import { Screen } from "#components/ui/Screen";
import { Text } from "#components/ui/Text";
import { WidgetPreview } from "#components/WidgetGuide/WidgetPreview";
import { WidgetSteps } from "#components/WidgetGuide/WidgetSteps";
import { useCouple } from "#hooks/useCouple";

export default function WidgetGuideScreen() {
  const { partner } = useCouple();
  return (
    <Screen back title="Widget">
      <WidgetPreview />
      <Text variant="heading" role="heading">
        The two of you, on your home screen
      </Text>
      <Text className="text-muted">
        One tap tells {partner.name} that you’re thinking of them.
      </Text>
      <WidgetSteps />
    </Screen>
  );
}
