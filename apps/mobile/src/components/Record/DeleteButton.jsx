import Trash from "lucide-react-native/icons/trash";
import { Button } from "#components/ui/Button";

export function DeleteButton({ noun, onPress }) {
  return (
    <Button
      label={`Delete ${noun}`}
      variant="danger"
      icon={Trash}
      onPress={onPress}
    />
  );
}
