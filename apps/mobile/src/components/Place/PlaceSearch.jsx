import { formatCoordinates } from "@twomorrow/rules";
import Crosshair from "lucide-react-native/icons/crosshair";
import Navigation from "lucide-react-native/icons/navigation";
import { useState } from "react";
import { View } from "react-native";
import { PlaceSuggestions } from "#components/Place/PlaceSuggestions";
import { ErrorText } from "#components/ui/ErrorText";
import { ListRow } from "#components/ui/ListRow";
import { SearchField } from "#components/ui/SearchField";
import { Text } from "#components/ui/Text";
import { usePinnedPlace } from "#hooks/usePinnedPlace";
import { useTw } from "#hooks/useTw";
import { parsePlaceText } from "./parsePlaceText.js";

/** `onSelect` receives a finished place; `onPin` receives one whose name is still to be confirmed. */
export function PlaceSearch({
  initialText,
  footer,
  onSelect,
  onPin,
  ...inputProps
}) {
  const tw = useTw();
  const [text, setText] = useState(initialText);
  const { coordinatesMutation, deviceMutation } = usePinnedPlace();
  const { name, coordinates, error } = parsePlaceText(text);
  const mutateOptions = { onSuccess: (place) => place && onPin(place) };

  return (
    <>
      <SearchField
        label="Search for a place"
        autoCapitalize="sentences"
        value={text}
        onChange={setText}
        error={error}
        {...inputProps}
      />
      {/* The minimum height keeps the sheet still while suggestions change. */}
      <View style={tw("min-h-[416px] gap-3")}>
        {name !== "" && <PlaceSuggestions name={name} onSelect={onSelect} />}
        {coordinates && (
          <ListRow
            icon={Crosshair}
            title="Use these coordinates"
            subtitle={formatCoordinates(coordinates)}
            loading={coordinatesMutation.isPending}
            onPress={() =>
              coordinatesMutation.mutate(coordinates, mutateOptions)
            }
          />
        )}
        {text.trim() === "" && (
          <>
            <Text variant="caption">
              Type a town, a name of your own, or coordinates such as
              41.89,&nbsp;12.49.
            </Text>
            <ListRow
              icon={Navigation}
              title="Use my location"
              loading={deviceMutation.isPending}
              onPress={() => deviceMutation.mutate(undefined, mutateOptions)}
            />
            <ErrorText>{deviceMutation.error?.message}</ErrorText>
          </>
        )}
        {footer}
      </View>
    </>
  );
}
