import { Circle, G, Path, Rect } from "react-native-svg";
import { Heart, Sparkle } from "#components/Stickers/art/ornaments";

function Photo({ palette, skyColor, hillColor, transform }) {
  return (
    <G transform={transform}>
      <Rect
        x={-20}
        y={-23}
        width={40}
        height={47}
        rx={3}
        fill={palette.paper}
        stroke={palette.edge}
      />
      <Rect x={-16} y={-19} width={32} height={31} fill={palette[skyColor]} />
      <Circle cx={-6} cy={-9} r={5} fill={palette.cream} />
      <Path d="M-16 12V5Q-9-2-2 5Q7-8 16 1V12Z" fill={palette[hillColor]} />
    </G>
  );
}

export function PhotosScene({ palette }) {
  return (
    <G>
      <Photo
        palette={palette}
        skyColor="sky"
        hillColor="mint"
        transform="translate(-14 -5) rotate(-14)"
      />
      <Photo
        palette={palette}
        skyColor="pink"
        hillColor="violet"
        transform="translate(13 -2) rotate(10)"
      />
      <Heart x={16} y={-26} angle={10} scale={1.7} fill={palette.magenta} />
      <Sparkle x={-2} y={-40} scale={1.1} fill={palette.paper} />
      <Sparkle x={-37} y={18} scale={0.8} fill={palette.paper} />
      <Sparkle x={39} y={14} scale={0.8} fill={palette.gold} />
    </G>
  );
}
