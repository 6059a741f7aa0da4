import Plus from "lucide-react-native/icons/plus";
import { IconButton } from "#components/ui/IconButton";
import { useWishlistView } from "#hooks/useWishlistView";

export function WishActions() {
  const { openEditor } = useWishlistView();
  return (
    <IconButton icon={Plus} label="New wish" onPress={() => openEditor()} />
  );
}
