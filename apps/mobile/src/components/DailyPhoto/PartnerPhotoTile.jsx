import Lock from "lucide-react-native/icons/lock";
import { EmptyPhotoTile } from "#components/DailyPhoto/EmptyPhotoTile";
import { PhotoTile } from "#components/DailyPhoto/PhotoTile";
import { useCouple } from "#hooks/useCouple";
import { useIsOnline } from "#hooks/useIsOnline";

export function PartnerPhotoTile({ day, isToday, isLarge, onView, onAdd }) {
  const { name, avatar } = useCouple().partner;
  const isOnline = useIsOnline();
  const { partner: photo, mine } = day;

  if (!photo) {
    const text = isToday
      ? `No photo yet from ${name}`
      : `No photo from ${name} that day`;
    return <EmptyPhotoTile avatar={avatar} text={text} isLarge={isLarge} />;
  }
  if (photo.locked) {
    const unsentText = isOnline ? "Clears once yours is sent" : "Needs network";
    const text = mine ? unsentText : `Post to see ${name}’s`;
    return (
      <PhotoTile
        media={photo}
        label={`Blurred photo. ${text}`}
        caption={text}
        captionIcon={Lock}
        onPress={mine ? undefined : onAdd}
      />
    );
  }
  return (
    <PhotoTile
      media={photo}
      full={isLarge}
      label={`${name}’s photo`}
      caption={name}
      onPress={() => onView(photo)}
    />
  );
}
