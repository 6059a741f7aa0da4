import { View } from "react-native";
import { useTw } from "#hooks/useTw";

const COLORS = ["bg-gold", "bg-white", "bg-sky", "bg-pink"];
const SHAPES = ["h-2 w-2", "h-4 w-1.5", "h-3 w-3"];

// Multiples of two irrational numbers spread the pieces evenly with no visible grid.
const PIECES = Array.from({ length: 28 }, (_, index) => ({
  className: `${COLORS[index % COLORS.length]} ${SHAPES[index % SHAPES.length]}`,
  position: {
    left: `${(index * 75.488 + 8) % 100}%`,
    top: `${(index * 56.984 + 5) % 100}%`,
    transform: [{ rotate: `${index * 47}deg` }],
  },
}));

export function Confetti() {
  const tw = useTw();
  return (
    <View style={tw("pointer-events-none absolute inset-x-0 top-0 h-2/5")}>
      {PIECES.map(({ className, position }, index) => (
        <View
          key={index}
          style={[tw("absolute rounded-full opacity-80", className), position]}
        />
      ))}
    </View>
  );
}
