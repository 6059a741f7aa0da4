import { QUIZ_MAX_SCORE } from "@twomorrow/rules";
import { View } from "react-native";
import Svg, {
  Circle,
  G,
  Line,
  Polygon,
  Text as SvgText,
} from "react-native-svg";
import { Text } from "#components/ui/Text";
import { useMembers } from "#hooks/useMembers";
import { useThemeColors } from "#hooks/useThemeColors";
import { useTw } from "#hooks/useTw";
import { formatPoints, getPolarPoint } from "#utils/polar";
import { FONT_FAMILIES } from "#utils/theme";

const WIDTH = 310;
const HEIGHT = 240;
// A score of 0 sits on an inner ring, so that low scores still make a shape.
const INNER_RADIUS = 14;
const OUTER_RADIUS = 94;
const LABEL_RADIUS = 104;
const RING_SCORES = [0, 25, 50, 75, 100];
// The dashes tell the two apart without colour.
const SERIES_STYLES = {
  mine: { stroke: "magenta", fill: "pink" },
  partner: { stroke: "accent", fill: "sky", dashes: "5 5" },
};

function listPoints(scores) {
  return scores.map((score, index) =>
    getPolarPoint(
      INNER_RADIUS + ((OUTER_RADIUS - INNER_RADIUS) * score) / QUIZ_MAX_SCORE,
      index / scores.length,
    ),
  );
}

function getTextAnchor(x) {
  if (x === 0) return "middle";
  return x > 0 ? "start" : "end";
}

function Axis({ label, turn }) {
  const colors = useThemeColors();
  const end = getPolarPoint(OUTER_RADIUS, turn);
  const { x, y } = getPolarPoint(LABEL_RADIUS, turn);
  return (
    <G>
      <Line x2={end.x} y2={end.y} stroke={colors.line} />
      <SvgText
        x={x}
        y={y > 0 ? y + 9 : y}
        textAnchor={getTextAnchor(x)}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={12.5}
        fill={colors.muted}
      >
        {label}
      </SvgText>
    </G>
  );
}

function Series({ memberKey, points }) {
  const colors = useThemeColors();
  const { stroke, fill, dashes } = SERIES_STYLES[memberKey];
  return (
    <G>
      <Polygon
        points={formatPoints(points)}
        fill={colors[fill]}
        fillOpacity={0.22}
        stroke={colors[stroke]}
        strokeWidth={2.5}
        strokeDasharray={dashes}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {points.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3.5} fill={colors[stroke]} />
      ))}
    </G>
  );
}

function LegendItem({ member }) {
  const tw = useTw();
  const colors = useThemeColors();
  const { stroke, dashes } = SERIES_STYLES[member.key];
  return (
    <View style={tw("flex-row items-center gap-2")}>
      <Svg width={29} height={4}>
        <Line
          x1={2}
          y1={2}
          x2={27}
          y2={2}
          stroke={colors[stroke]}
          strokeWidth={3}
          strokeDasharray={dashes}
          strokeLinecap="round"
        />
      </Svg>
      <Text numberOfLines={1} className="max-w-32 font-bold text-caption">
        {member.name}
      </Text>
    </View>
  );
}

export function AttitudeRadar({ traits }) {
  const tw = useTw();
  const colors = useThemeColors();
  const members = useMembers();
  return (
    <View
      accessible
      role="img"
      aria-label="A map of your attitudes. Each one is described below."
      style={tw("gap-2")}
    >
      <View style={tw("w-full max-w-96 self-center")}>
        <View style={[tw("w-full"), { aspectRatio: WIDTH / HEIGHT }]}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
          >
            {RING_SCORES.map((score) => (
              <Polygon
                key={score}
                points={formatPoints(listPoints(traits.map(() => score)))}
                fill="none"
                stroke={colors.line}
              />
            ))}
            {traits.map(({ id, label }, index) => (
              <Axis key={id} label={label} turn={index / traits.length} />
            ))}
            {members.map(({ key }) => (
              <Series
                key={key}
                memberKey={key}
                points={listPoints(traits.map(({ scores }) => scores[key]))}
              />
            ))}
          </Svg>
        </View>
      </View>
      <View style={tw("flex-row flex-wrap justify-center gap-x-5")}>
        {members.map((member) => (
          <LegendItem key={member.key} member={member} />
        ))}
      </View>
    </View>
  );
}
