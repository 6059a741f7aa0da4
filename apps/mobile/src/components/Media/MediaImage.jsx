import { Image } from "expo-image";
import { useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useIsOnline } from "#hooks/useIsOnline";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";
import { getImageSource } from "#utils/media/mediaSource";

const FADE_DURATION_MS = 200;

/** Shows the thumbnail of `media`, or its `full` size, over its thumbhash. Decorative without a `label`. */
export function MediaImage({
  media,
  full,
  contentFit = "cover",
  transition = FADE_DURATION_MS,
  label,
  className,
  style,
  ...props
}) {
  const tw = useTw();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Image
      // expo-image never retries, so a failed image is remounted when the connection changes.
      key={hasFailed && !isOnline ? "offline" : "online"}
      source={getImageSource(files, media, { full })}
      placeholder={media.thumbhash && { thumbhash: media.thumbhash }}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      transition={isMotionReduced ? null : transition}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ""}
      onError={() => setHasFailed(true)}
      style={[tw(className), style]}
      {...props}
    />
  );
}
