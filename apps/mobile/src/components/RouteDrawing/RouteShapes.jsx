import Svg, { Circle, Path } from "react-native-svg";

export function RouteShapes({ drawing, size, colors }) {
  return (
    <Svg width={size.width} height={size.height}>
      <Path
        d={drawing.landPath}
        fill={colors.land}
        fillRule="evenodd"
        stroke={colors.coast}
        strokeLinejoin="round"
      />
      <Path
        d={drawing.gridPath}
        fill="none"
        stroke={colors.coast}
        strokeOpacity={0.5}
      />
      <Path
        d={drawing.routePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.8}
        strokeLinecap="round"
        strokeDasharray={[0.1, 6]}
      />
      {drawing.points.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4.5}
          fill={colors.magenta}
          stroke={colors.white}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
