import { ScrollView } from "react-native";
import { useScrollProps } from "#hooks/useScrollProps";

export function ScrollPane({ className, ...props }) {
  return <ScrollView {...useScrollProps(className)} {...props} />;
}
