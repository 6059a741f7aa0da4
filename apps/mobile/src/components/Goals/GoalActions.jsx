import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { IconButton } from "#components/ui/IconButton";

export function GoalActions() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Plus}
      label="New goal"
      onPress={() => navigation.navigate("GoalEditor")}
    />
  );
}
