import MapPin from "lucide-react-native/icons/map-pin";
import PenLine from "lucide-react-native/icons/pen-line";
import { ListRow } from "#components/ui/ListRow";
import { Spinner } from "#components/ui/Spinner";
import { Text } from "#components/ui/Text";
import { usePlaceSuggestions } from "#hooks/usePlaceSuggestions";

export function PlaceSuggestions({ name, onSelect }) {
  const { towns, isLoading, isUnavailable } = usePlaceSuggestions(name);
  return (
    <>
      {towns.map(({ id, name: placeName, region, country, lat, lng }) => (
        <ListRow
          key={id}
          icon={MapPin}
          title={placeName}
          subtitle={[region, country].filter(Boolean).join(", ")}
          onPress={() => onSelect({ placeName, lat, lng })}
        />
      ))}
      <ListRow
        icon={PenLine}
        title={`Use “${name}”`}
        subtitle="Just the name, with no pin"
        onPress={() => onSelect({ placeName: name, lat: null, lng: null })}
      />
      {isLoading && towns.length === 0 && <Spinner />}
      {isUnavailable && (
        <Text variant="caption">
          Town suggestions need network. Use the name now and pin it later.
        </Text>
      )}
      {towns.length > 0 && (
        <Text variant="caption" className="text-center text-label">
          Towns from GeoNames, CC BY 4.0
        </Text>
      )}
    </>
  );
}
