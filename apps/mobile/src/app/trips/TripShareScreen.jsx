import Share from "lucide-react-native/icons/share";
import { TripBoundary } from "#components/Trip/TripBoundary";
import { ShareCard } from "#components/TripShare/ShareCard";
import { Button } from "#components/ui/Button";
import { Screen } from "#components/ui/Screen";
import { Text } from "#components/ui/Text";
import { useShareImage } from "#hooks/useShareImage";

export default function TripShareScreen({ route }) {
  const { viewRef, shareImage, isSharing } = useShareImage();
  return (
    <TripBoundary id={route.params.id} title="Share card">
      {({ title, stops }) => (
        <Screen
          title="Share card"
          back
          footer={
            <Button
              label="Share"
              icon={Share}
              loading={isSharing}
              onPress={shareImage}
            />
          }
        >
          <ShareCard ref={viewRef} title={title} stops={stops} />
          <Text variant="caption" className="text-center">
            Only the title, places and distance are shared.
          </Text>
        </Screen>
      )}
    </TripBoundary>
  );
}
