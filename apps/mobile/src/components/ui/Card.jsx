import { View } from "react-native";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";

const CARD_CLASSES =
  "gap-3 rounded-card border border-line bg-card p-4 shadow-card";

export function Card({ className, style, ...props }) {
  const tw = useTw();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[tw(CARD_CLASSES, className), style]} {...props} />;
}
