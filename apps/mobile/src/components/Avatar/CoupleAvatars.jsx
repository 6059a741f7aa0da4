import { useMemo } from "react";
import { AvatarImage } from "#components/Avatar/AvatarImage";
import {
  COUPLE_ASPECT_RATIO,
  renderCoupleSvg,
} from "#utils/avatar/renderAvatar";

export function CoupleAvatars({
  left,
  right,
  hugging,
  height = 104,
  ...props
}) {
  const xml = useMemo(
    () => renderCoupleSvg({ left, right, hugging }),
    [left, right, hugging],
  );
  return (
    <AvatarImage
      xml={xml}
      width={height * COUPLE_ASPECT_RATIO}
      height={height}
      {...props}
    />
  );
}
