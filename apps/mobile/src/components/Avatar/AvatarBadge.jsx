import { useMemo } from "react";
import { AvatarImage } from "#components/Avatar/AvatarImage";
import { renderBadgeSvg } from "#utils/avatar/renderAvatar";

export function AvatarBadge({ avatar, size = 36, label, className }) {
  const xml = useMemo(() => renderBadgeSvg(avatar), [avatar]);
  return (
    <AvatarImage
      xml={xml}
      width={size}
      height={size}
      label={label}
      className={["rounded-full bg-portrait", className]}
    />
  );
}
