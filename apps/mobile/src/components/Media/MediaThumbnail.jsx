import Play from "lucide-react-native/icons/play";
import { View } from "react-native";
import { MediaImage } from "#components/Media/MediaImage";
import {
  getUploadStatusText,
  UploadStatus,
} from "#components/Media/UploadStatus";
import { Chip } from "#components/ui/Chip";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";
import { formatDuration } from "#utils/format";

/** A rounded tile. `write` is the outbox entry that uploads `media`; `children` lie on top. */
export function MediaThumbnail({
  media,
  full,
  label,
  write,
  className,
  children,
  ...props
}) {
  const tw = useTw();
  const Container = props.onPress ? Touchable : View;
  const isUnsent = Boolean(write) && write.status !== "sent";
  return (
    <Container
      accessible
      role={props.onPress ? "button" : "img"}
      aria-label={isUnsent ? `${label}, ${getUploadStatusText(write)}` : label}
      style={tw("overflow-hidden rounded-field bg-soft", className)}
      {...props}
    >
      <MediaImage media={media} full={full} className="absolute inset-0" />
      {media.kind === "video" && !isUnsent && (
        <Chip
          variant="overlay"
          icon={Play}
          label={formatDuration(media.durationSeconds)}
          className="absolute bottom-1.5 left-1.5 gap-1 px-2 py-0.5"
        />
      )}
      {isUnsent && <UploadStatus write={write} />}
      {children}
    </Container>
  );
}
