import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { EmptyPhotoTile } from "#components/DailyPhoto/EmptyPhotoTile";
import { PhotoTile } from "#components/DailyPhoto/PhotoTile";
import { AddPhotoTile } from "#components/Media/AddPhotoTile";
import { Icon } from "#components/ui/Icon";
import { Touchable } from "#components/ui/Touchable";
import { useMe } from "#hooks/useMe";
import { useTw } from "#hooks/useTw";

/** Smaller than its touch target, so that it hides little of the photo. */
function CornerButton({ icon, label, onPress }) {
  const tw = useTw();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute right-0 top-0 p-2"
    >
      <View
        style={tw("h-7 w-7 items-center justify-center rounded-full bg-scrim")}
      >
        <Icon icon={icon} color="white" size={14} />
      </View>
    </Touchable>
  );
}

export function MyPhotoTile({
  day,
  isToday,
  isLarge,
  onView,
  onAdd,
  onRemove,
}) {
  const navigation = useNavigation();
  const { avatar } = useMe();
  const { mine, posted, write } = day;

  if (!mine && posted && !isToday) {
    return (
      <EmptyPhotoTile
        avatar={avatar}
        text="You removed your photo"
        isLarge={isLarge}
      />
    );
  }
  if (!mine)
    return <AddPhotoTile text="Add yours" onPress={onAdd} className="flex-1" />;

  const isUnsent = write && write.status !== "sent";
  const isFailed = write?.status === "failed";
  // A failed replacement covers the stored photo, which a removal would delete unseen.
  const canRemove = !isToday && !isFailed;
  return (
    <>
      <PhotoTile
        media={mine}
        full={isLarge}
        write={write}
        label="Your photo"
        caption={isUnsent ? null : "You"}
        onPress={() =>
          isFailed ? navigation.navigate("PendingWrites") : onView(mine)
        }
      />
      {isToday && (
        <CornerButton icon={Pencil} label="Change your photo" onPress={onAdd} />
      )}
      {canRemove && (
        <CornerButton
          icon={Trash}
          label="Remove your photo"
          onPress={onRemove}
        />
      )}
    </>
  );
}
