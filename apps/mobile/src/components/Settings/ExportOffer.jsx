import { ExportButton } from "#components/Settings/ExportButton";
import { Card } from "#components/ui/Card";
import { Text } from "#components/ui/Text";

export function ExportOffer() {
  return (
    <Card>
      <Text variant="subheading" role="heading">
        Take a copy first
      </Text>
      <Text className="text-muted">
        Save everything you two made together, while you can still open it.
      </Text>
      <ExportButton label="Export everything" variant="soft" />
    </Card>
  );
}
