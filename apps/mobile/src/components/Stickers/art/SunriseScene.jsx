import { Circle, G, Path, Polygon } from "react-native-svg";
import { Face, Heart } from "#components/Stickers/art/ornaments";
import { formatPoints, getPolarPoint } from "#utils/polar";

const RAY_COUNT = 12;
const RAYS = Array.from({ length: RAY_COUNT }, (_, index) =>
  formatPoints([
    { x: 0, y: 0 },
    getPolarPoint(41, (index - 0.25) / RAY_COUNT),
    getPolarPoint(41, (index + 0.25) / RAY_COUNT),
  ]),
);

export function SunriseScene({ palette }) {
  return (
    <G>
      <Circle r={41} fill={palette.pink} />
      {RAYS.map((points) => (
        <Polygon
          key={points}
          points={points}
          fill={palette.blush}
          opacity={0.6}
        />
      ))}
      <Circle
        cy={-2}
        r={23}
        fill={palette.gold}
        stroke={palette.cream}
        strokeWidth={3}
      />
      <Face palette={palette} y={-7} scale={1.1} />
      <Path d="M-40 9Q-22 2 8 22L0 41A41 41 0 0 1-40 9Z" fill={palette.lilac} />
      <Path d="M40 9Q16 2-29 29A41 41 0 0 0 40 9Z" fill={palette.violet} />
      <Heart y={-33} scale={0.9} fill={palette.paper} />
      <Circle r={41} fill="none" stroke={palette.cream} strokeWidth={2} />
    </G>
  );
}
