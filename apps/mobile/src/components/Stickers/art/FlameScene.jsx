import { Circle, G, Path } from "react-native-svg";
import { Face, Heart, Sparkle } from "#components/Stickers/art/ornaments";

export function FlameScene({ palette }) {
  return (
    <G>
      <Circle r={39} fill={palette.paper} opacity={0.45} />
      <Path
        d="M1-41C4-27 14-24 16-15C19-17 20-20 20-23C33-6 28 27 0 27C-24 27-31 4-21-13C-20-9-18-7-15-6C-17-21-10-34 1-41Z"
        fill={palette.orange}
      />
      <Path
        d="M0-19C4-9 17-4 17 10C17 20 9 27 0 27C-9 27-17 20-17 10C-17-2-4-7 0-19Z"
        fill={palette.gold}
      />
      <Face palette={palette} y={8} />
      <Heart x={-26} y={-26} angle={-20} scale={1.1} fill={palette.magenta} />
      <Sparkle x={24} y={-32} fill={palette.paper} />
      <Sparkle x={-36} y={6} scale={0.9} fill={palette.paper} />
      <Heart x={36} y={2} angle={20} scale={0.7} fill={palette.pink} />
    </G>
  );
}
