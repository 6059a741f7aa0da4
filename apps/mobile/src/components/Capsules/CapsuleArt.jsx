import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { Icon } from "#components/ui/Icon";
import { Reveal } from "#components/ui/Reveal";
import { useTw } from "#hooks/useTw";
import { getTheme } from "#utils/theme";
import { CAPSULE_TYPES } from "#utils/capsuleTexts";

// Paper keeps its colours in the dark.
const { colors } = getTheme("light");
const CONTENT_DELAY_MS = 450;

function Layer({ children }) {
  const tw = useTw();
  return (
    <Svg width={220} height={210} style={tw("absolute bottom-0")}>
      {children}
    </Svg>
  );
}

function WaxSeal({ y }) {
  return (
    <G transform={`translate(110 ${y})`}>
      <Circle r={23} fill={colors.magenta} />
      <Circle
        r={18}
        fill="none"
        stroke={colors.white}
        strokeOpacity={0.35}
        strokeWidth={1.5}
      />
      <Path d="M0 10C-19-2-8-15 0-6 8-15 19-2 0 10Z" fill={colors.white} />
    </G>
  );
}

/** An envelope. When `isOpen`, a card with the icon of the capsule's `type` rises out of it. */
export function CapsuleArt({ type, isOpen }) {
  const tw = useTw();
  return (
    <View
      aria-hidden
      style={tw("w-55 items-center", isOpen ? "h-[210px]" : "h-35")}
    >
      <Layer>
        {isOpen && (
          <Path d="M4 80 100 10Q110 3 120 10L216 80Z" fill={colors.coast} />
        )}
        <Rect y={74} width={220} height={136} rx={18} fill={colors.coast} />
      </Layer>
      {isOpen && (
        <Reveal
          spring
          delay={CONTENT_DELAY_MS}
          className="mt-8 h-36 w-40 items-center rounded-field bg-gold pt-5"
        >
          <Icon icon={CAPSULE_TYPES[type].icon} color="brand" size={48} />
        </Reveal>
      )}
      <Layer>
        <Path
          d="M0 88 110 156 220 88V192Q220 210 202 210H18Q0 210 0 192Z"
          fill={colors.portrait}
        />
        <Path
          d="M5 205 100 148Q110 142 120 148L215 205Q210 210 202 210H18Q10 210 5 205Z"
          fill={colors.page}
        />
        {!isOpen && (
          <Path
            d="M2 84Q6 74 18 74H202Q214 74 218 84L122 160Q110 169 98 160Z"
            fill={colors.white}
          />
        )}
        <WaxSeal y={isOpen ? 172 : 158} />
      </Layer>
    </View>
  );
}
