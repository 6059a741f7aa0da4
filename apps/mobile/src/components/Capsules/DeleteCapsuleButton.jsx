import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { IconButton } from "#components/ui/IconButton";
import { useCapsuleWrites } from "#hooks/useCapsuleWrites";
import { confirmAction } from "#utils/confirm";
import { showErrorToast } from "#utils/toasts";

export function DeleteCapsuleButton({ id }) {
  const navigation = useNavigation();
  const { deleteCapsule } = useCapsuleWrites();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: "Delete this capsule?",
      message: "It will be gone for good, unopened.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteCapsule(id).catch(showErrorToast);
  }

  return (
    <IconButton icon={Trash} label="Delete capsule" onPress={confirmDeletion} />
  );
}
