import { MAX_STOP_COUNT } from "@twomorrow/rules";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Keyboard } from "react-native";
import { PlaceSheet } from "#components/Place/PlaceSheet";
import { StopsDrawing } from "#components/RouteDrawing/StopsDrawing";
import { StopList } from "#components/Trip/StopList";
import { MoveButtons } from "#components/TripEditor/MoveButtons";
import { Button } from "#components/ui/Button";
import { ErrorText } from "#components/ui/ErrorText";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";
import { useServices } from "#hooks/useServices";

function getHint(stopCount) {
  if (stopCount === 0) return "Add them in the order you travel.";
  if (stopCount < MAX_STOP_COUNT) return "Tap a stop to rename or remove it.";
  return `A trip holds up to ${MAX_STOP_COUNT} stops.`;
}

export function StopsField({ value: stops, onChange, error }) {
  const { haptics } = useServices();
  // stops.length selects a new stop.
  const [editedIndex, setEditedIndex] = useState(null);

  function replaceEditedStop(...replacement) {
    onChange([
      ...stops.slice(0, editedIndex),
      ...replacement,
      ...stops.slice(editedIndex + 1),
    ]);
    setEditedIndex(null);
  }

  function swapStops(index, otherIndex) {
    const swappedStops = [...stops];
    swappedStops[index] = stops[otherIndex];
    swappedStops[otherIndex] = stops[index];
    haptics.playSelection();
    onChange(swappedStops);
  }

  function openSheet(index) {
    Keyboard.dismiss();
    setEditedIndex(index);
  }

  return (
    <Section title="Stops">
      <StopsDrawing stops={stops} className="h-40 rounded-field" />
      {stops.length > 0 && (
        <StopList
          stops={stops}
          onPressStop={openSheet}
          renderActions={(index) => (
            <MoveButtons stops={stops} index={index} onSwap={swapStops} />
          )}
        />
      )}
      <ErrorText>{error}</ErrorText>
      <Button
        label="Add a stop"
        variant="soft"
        icon={Plus}
        disabled={stops.length >= MAX_STOP_COUNT}
        onPress={() => openSheet(stops.length)}
      />
      <Text variant="caption" className="text-center">
        {getHint(stops.length)}
      </Text>
      {editedIndex !== null && (
        <PlaceSheet
          title={`Stop ${editedIndex + 1}`}
          place={stops[editedIndex]}
          onChange={replaceEditedStop}
          onClose={() => setEditedIndex(null)}
          footer={
            editedIndex < stops.length && (
              <Button
                label="Remove stop"
                variant="danger"
                onPress={() => replaceEditedStop()}
              />
            )
          }
        />
      )}
    </Section>
  );
}
