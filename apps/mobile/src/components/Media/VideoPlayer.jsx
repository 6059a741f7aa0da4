import { useEvent, useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { MediaImage } from "#components/Media/MediaImage";
import { Chip } from "#components/ui/Chip";
import { Spinner } from "#components/ui/Spinner";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import { getMediaUri } from "#utils/media/mediaSource";

export function VideoPlayer({
  media,
  isPlaying = true,
  controls = true,
  muted = false,
  contentFit = "contain",
  onEnd,
  className,
}) {
  const tw = useTw();
  const player = useVideoPlayer(getMediaUri(useServices().files, media));
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });
  // Buffering changes `status` again, which must not undo a pause made with the controls.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === "readyToPlay" && !hasLoaded) setHasLoaded(true);

  useEventListener(player, "playToEnd", () => onEnd?.());

  useEffect(() => {
    player.muted = muted;
    if (!hasLoaded) return;
    if (isPlaying) player.play();
    else player.pause();
  }, [hasLoaded, isPlaying, muted, player]);

  return (
    <View style={tw("items-center justify-center", className)}>
      <VideoView
        player={player}
        nativeControls={controls}
        contentFit={contentFit}
        // Android's default surface ignores opacity and transforms.
        surfaceType="textureView"
        style={tw("absolute h-full w-full")}
      />
      {!hasLoaded && (
        <MediaImage
          media={media}
          contentFit={contentFit}
          className="absolute inset-0"
        />
      )}
      {status === "loading" && <Spinner color="white" size="large" />}
      {status === "error" && (
        <Chip
          variant="overlay"
          label="This video can’t play right now"
          className="self-center"
        />
      )}
    </View>
  );
}
