import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { Button } from "#components/ui/Button";

export function SealCapsuleButton({ variant }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Seal a capsule"
      icon={Plus}
      variant={variant}
      onPress={() => navigation.navigate("CapsuleEditor")}
    />
  );
}
