import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { VideoPlayer } from "#components/Media/VideoPlayer";
import { Icon } from "#components/ui/Icon";
import { Touchable } from "#components/ui/Touchable";

/** The player covers the pager only while it plays, because both need the same touches. */
export function VideoOverlay({ media }) {
  const [isPlaying, setIsPlaying] = useState(false);
  if (isPlaying) {
    return (
      <VideoPlayer
        media={media}
        onEnd={() => setIsPlaying(false)}
        className="absolute inset-0 bg-black"
      />
    );
  }
  return (
    <Touchable
      aria-label="Play video"
      onPress={() => setIsPlaying(true)}
      className="absolute left-1/2 top-1/2 -ml-9 -mt-9 h-18 w-18 items-center justify-center rounded-full bg-scrim"
    >
      <Icon icon={Play} color="white" size={30} fill />
    </Touchable>
  );
}
