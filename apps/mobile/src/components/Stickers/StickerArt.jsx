import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { Ribbon } from "#components/Stickers/art/ornaments";
import { useThemeColors } from "#hooks/useThemeColors";
import { useTw } from "#hooks/useTw";
import { buildUnearnedPalette, EARNED_PALETTE } from "./art/palette.js";
import { STICKER_DESIGNS } from "./stickerDesigns.js";

export function StickerArt({ sticker, className }) {
  const tw = useTw();
  const colors = useThemeColors();
  const palette = sticker.earnedOn
    ? EARNED_PALETTE
    : buildUnearnedPalette(colors);
  const { art, ribbon } = STICKER_DESIGNS[sticker.code];
  return (
    // Yoga applies aspectRatio before maxWidth, so each has its own view.
    <View aria-hidden style={tw("w-full", className)}>
      <View style={tw("aspect-square w-full")}>
        <Svg width="100%" height="100%" viewBox="-61 -61 122 122">
          <G transform={`rotate(${art.angle})`} strokeLinejoin="round">
            <Path
              d={art.outline}
              fill="none"
              stroke={palette.edge}
              strokeWidth={11}
              transform="translate(0 1)"
            />
            <Path
              d={art.outline}
              fill="none"
              stroke={palette.paper}
              strokeWidth={8}
            />
            <Path d={art.outline} fill={palette[art.background]} />
            <art.Scene palette={palette} />
            <Ribbon palette={palette} {...ribbon} />
          </G>
        </Svg>
      </View>
    </View>
  );
}
