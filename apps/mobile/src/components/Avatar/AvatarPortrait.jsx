import { useMemo } from "react";
import { AvatarImage } from "#components/Avatar/AvatarImage";
import { renderPortraitSvg } from "#utils/avatar/renderAvatar";

export function AvatarPortrait({ avatar, size, ...props }) {
  const xml = useMemo(() => renderPortraitSvg(avatar), [avatar]);
  return <AvatarImage xml={xml} width={size} height={size} {...props} />;
}
