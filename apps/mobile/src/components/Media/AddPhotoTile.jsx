import Camera from "lucide-react-native/icons/camera";
import { Card } from "#components/ui/Card";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";

export function AddPhotoTile({ text, className, ...props }) {
  return (
    <Card
      className={["items-center justify-center gap-1 p-2", className]}
      {...props}
    >
      <Icon icon={Camera} color="accent" size={26} />
      <Text className="text-center font-black text-accent">{text}</Text>
    </Card>
  );
}
