import { Circle, G, Path, Rect } from "react-native-svg";
import { Cloud, Heart } from "#components/Stickers/art/ornaments";

export function BalloonScene({ palette }) {
  return (
    <G>
      <Rect x={-37} y={-37} width={74} height={74} fill={palette.sky} />
      <Circle cx={27} cy={-27} r={6} fill={palette.cream} />
      <Path d="M-37 37V17Q-22 7-4 24Q18 8 37 14V37Z" fill={palette.mint} />
      <Cloud x={-24} y={2} scale={0.9} fill={palette.paper} />
      <Cloud x={27} y={-1} scale={0.7} fill={palette.paper} />
      <Path d="M-6 7L-4 16M6 7L4 16" stroke={palette.ink} strokeWidth={1.2} />
      <Path
        d="M0-34C24-34 27-9 6 8H-6C-27-9-24-34 0-34Z"
        fill={palette.magenta}
      />
      <Path
        d="M0-34C15-34 17-9 4 8H-4C-17-9-15-34 0-34Z"
        fill={palette.cream}
      />
      <Heart y={-15} scale={1.4} fill={palette.pink} />
      <Rect
        x={-7}
        y={6}
        width={14}
        height={3.5}
        rx={1.7}
        fill={palette.violet}
      />
      <Path
        d="M-6 15H6L5 21Q4.7 23 3 23H-3Q-4.7 23-5 21Z"
        fill={palette.orange}
      />
    </G>
  );
}
