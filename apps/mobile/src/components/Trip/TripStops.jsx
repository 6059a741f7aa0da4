import Plus from "lucide-react-native/icons/plus";
import Share from "lucide-react-native/icons/share";
import { StopList } from "#components/Trip/StopList";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";

export function TripStops({ stops, onEdit, onShare }) {
  return (
    <Card>
      <Section title="Stops">
        {stops.length > 0 ? (
          <>
            <StopList stops={stops} />
            <Button label="Share card" icon={Share} onPress={onShare} />
          </>
        ) : (
          <>
            <Text variant="caption">
              Add where you’re going to see the route and its kilometres.
            </Text>
            <Button
              label="Add stops"
              variant="soft"
              icon={Plus}
              onPress={onEdit}
            />
          </>
        )}
      </Section>
    </Card>
  );
}
