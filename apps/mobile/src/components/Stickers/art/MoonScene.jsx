import { Circle, G } from "react-native-svg";
import { Cloud, Face, Sparkle } from "#components/Stickers/art/ornaments";

export function MoonScene({ palette }) {
  return (
    <G>
      <Circle cy={-7} r={38} fill={palette.violet} opacity={0.25} />
      <Circle cy={-7} r={31} fill={palette.violet} opacity={0.4} />
      <Circle cy={-7} r={24} fill={palette.cream} />
      <G fill={palette.gold} opacity={0.55}>
        <Circle cx={9} cy={-21} r={4.5} />
        <Circle cx={-12} cy={-18} r={2.8} />
        <Circle cx={18} cy={-11} r={2} />
      </G>
      <Face palette={palette} y={-7} scale={1.15} asleep />
      <Cloud x={-24} y={13} scale={1.5} fill={palette.lilac} />
      <Cloud x={27} y={17} scale={1.2} fill={palette.blush} />
      <Sparkle x={-33} y={-21} fill={palette.gold} />
      <Sparkle x={29} y={-30} scale={0.8} fill={palette.paper} />
      <Sparkle x={39} y={-5} scale={0.9} fill={palette.gold} />
      <G fill={palette.paper}>
        <Circle cx={-18} cy={-38} r={1.3} />
        <Circle cx={8} cy={-42} r={1} />
        <Circle cx={-42} cy={-4} r={1} />
      </G>
    </G>
  );
}
