import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { MyPhotoTile } from "#components/DailyPhoto/MyPhotoTile";
import { PartnerPhotoTile } from "#components/DailyPhoto/PartnerPhotoTile";
import { PhotoSourceSheet } from "#components/Media/PhotoSourceSheet";
import { Button } from "#components/ui/Button";
import { useCouple } from "#hooks/useCouple";
import { usePhotoWrites } from "#hooks/usePhotoWrites";
import { useTw } from "#hooks/useTw";
import { confirmAction } from "#utils/confirm";
import { formatDate } from "#utils/format";
import { getPhotoRecordKey, isRevealed } from "#utils/photoDays";

function describeSheet({ mine }, isToday) {
  if (!isToday) {
    return {
      title: "Fill in this day",
      message: "A past day can be filled in once, so take your pick.",
    };
  }
  return mine
    ? {
        title: "Change your photo",
        message: "A new one takes this one’s place.",
      }
    : {
        title: "Your photo of the day",
        message: "Anything at all. The ordinary ones age best.",
      };
}

/** Both partners' photos of `day`: side by side, or stacked at full size when `isLarge`. */
export function PhotoPair({ day, isToday, isLarge }) {
  const tw = useTw();
  const navigation = useNavigation();
  const { partner } = useCouple();
  const { postPhoto, removePhoto } = usePhotoWrites(day.date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openViewer(selectedPhoto) {
    const photos = [day.mine, day.partner].filter(isRevealed);
    const items = photos.map((photo) => ({
      ...photo,
      caption: `${photo === day.mine ? "You" : partner.name} · ${formatDate(day.date)}`,
    }));
    navigation.navigate("MediaViewer", {
      items,
      index: photos.indexOf(selectedPhoto),
    });
  }

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: "Remove your photo?",
      message: isToday
        ? "You can post another one today."
        : "This day is over, so you won’t be able to add another.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsSheetOpen(false);
    await removePhoto();
  }

  const cellStyle = tw(isLarge ? "aspect-5/4" : "aspect-27/20 flex-1");
  const tileProps = {
    day,
    isToday,
    isLarge,
    onView: openViewer,
    onAdd: () => setIsSheetOpen(true),
  };
  return (
    <View style={tw("gap-3", !isLarge && "flex-row")}>
      <View style={cellStyle}>
        <MyPhotoTile {...tileProps} onRemove={confirmRemoval} />
      </View>
      <View style={cellStyle}>
        <PartnerPhotoTile {...tileProps} />
      </View>
      <PhotoSourceSheet
        visible={isSheetOpen}
        targetKey={getPhotoRecordKey(day.date)}
        onPick={postPhoto}
        onClose={() => setIsSheetOpen(false)}
        {...describeSheet(day, isToday)}
      >
        {day.mine && (
          <Button
            label="Remove photo"
            variant="danger"
            onPress={confirmRemoval}
          />
        )}
      </PhotoSourceSheet>
    </View>
  );
}
