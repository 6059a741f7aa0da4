import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { IconButton } from "#components/ui/IconButton";

export function MoveButtons({ stops, index, onSwap }) {
  if (stops.length < 2) return null;
  return [
    { direction: "earlier", icon: ArrowUp, otherIndex: index - 1 },
    { direction: "later", icon: ArrowDown, otherIndex: index + 1 },
  ].map(({ direction, icon, otherIndex }) => (
    <IconButton
      key={direction}
      icon={icon}
      variant="soft"
      label={`Move ${stops[index].placeName} ${direction}`}
      disabled={!stops[otherIndex]}
      onPress={() => onSwap(index, otherIndex)}
      className="ml-1.5"
    />
  ));
}
