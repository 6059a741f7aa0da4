import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Lock from "lucide-react-native/icons/lock";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";
import { useCouple } from "#hooks/useCouple";
import { formatCount } from "#utils/format";
import { isRevealed } from "#utils/photoDays";

export function PhotoMonthSummary({ days, onOpenDay }) {
  const { partner } = useCouple();
  const photoCount = days
    .flatMap((day) => [day.mine, day.partner])
    .filter(isRevealed).length;
  const pairCount = days.filter((day) => day.mine && day.partner).length;
  const lockedDays = days.filter((day) => day.partner?.locked);
  return (
    <RowGroup>
      {photoCount > 0 ? (
        <ListRow
          icon={Images}
          title={`${formatCount(photoCount, "photo")} this month`}
          subtitle={
            pairCount > 0 &&
            `You both posted on ${formatCount(pairCount, "day")}`
          }
        />
      ) : (
        <ListRow
          icon={Camera}
          title="A month waiting for photos"
          subtitle="Tap a day to add yours"
        />
      )}
      {lockedDays.length > 0 && (
        <ListRow
          icon={Lock}
          title={`${formatCount(lockedDays.length, "photo")} to reveal`}
          subtitle={`Fill in yours to see ${partner.name}’s`}
          onPress={() => onOpenDay(lockedDays.at(-1).date)}
        />
      )}
    </RowGroup>
  );
}
