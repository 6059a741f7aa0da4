import { Circle, G, Path, Rect, Text } from "react-native-svg";
import { FONT_FAMILIES } from "#utils/theme";

function buildTransform({ x = 0, y = 0, scale = 1, angle = 0 }) {
  return `translate(${x} ${y}) rotate(${angle}) scale(${scale})`;
}

export function Heart({ fill, ...placement }) {
  return (
    <Path
      d="M0 5C-9-1-4-8 0-3C4-8 9-1 0 5Z"
      fill={fill}
      transform={buildTransform(placement)}
    />
  );
}

export function Sparkle({ fill, ...placement }) {
  return (
    <Path
      d="M0-5Q.8-.8 5 0Q.8.8 0 5Q-.8.8-5 0Q-.8-.8 0-5Z"
      fill={fill}
      transform={buildTransform(placement)}
    />
  );
}

export function Cloud({ fill, ...placement }) {
  return (
    <Path
      d="M-8 4a4 4 0 0 1 0-8a6.5 6.5 0 0 1 12-1a4.6 4.6 0 1 1 2 9Z"
      fill={fill}
      transform={buildTransform(placement)}
    />
  );
}

export function Face({ palette, asleep, ...placement }) {
  const eyeCurve = asleep ? "q2.5 3 5 0" : "q2.5-4 5 0";
  return (
    <G transform={buildTransform(placement)}>
      <Circle cx={-10} cy={4.5} r={2.6} fill={palette.pink} opacity={0.7} />
      <Circle cx={10} cy={4.5} r={2.6} fill={palette.pink} opacity={0.7} />
      <Path
        d={`M-9 0${eyeCurve}M4 0${eyeCurve}M-3 4.5q3 3.5 6 0`}
        fill="none"
        stroke={palette.ink}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </G>
  );
}

export function Ribbon({ palette, color, text }) {
  return (
    <G>
      <Rect
        x={-41}
        y={26}
        width={82}
        height={22}
        rx={11}
        fill={palette[color]}
        stroke={palette.paper}
        strokeWidth={3}
      />
      <Text
        y={41}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.black}
        fontSize={10.5}
        fill={palette.paper}
      >
        {text}
      </Text>
    </G>
  );
}
