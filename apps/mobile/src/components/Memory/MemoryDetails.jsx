import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { ExpensesCard } from "#components/Expenses/ExpensesCard";
import { SettleButton } from "#components/Expenses/SettleButton";
import { RestoreBar } from "#components/Memories/RestoreBar";
import { MemoryGallery } from "#components/Memory/MemoryGallery";
import { ReplacedTextCard } from "#components/Memory/ReplacedTextCard";
import { StoryCard } from "#components/Memory/StoryCard";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { useMemoryActions } from "#hooks/useMemoryActions";
import { showUndoToast } from "#utils/toasts";

export function MemoryDetails({ memory }) {
  const navigation = useNavigation();
  const { changeExpense, deleteMemory, restoreMemory } =
    useMemoryActions(memory);

  function openViewer({ id }) {
    const attachments = memory.attachments.filter(({ media }) => media);
    navigation.navigate("MediaViewer", {
      items: attachments.map(({ media }) => ({
        ...media,
        caption: memory.title,
      })),
      index: attachments.findIndex((attachment) => attachment.id === id),
    });
  }

  async function handleDelete() {
    navigation.goBack();
    await deleteMemory();
    showUndoToast("Moved to Recently deleted", restoreMemory);
  }

  return (
    <>
      {memory.deletesAt && (
        <Card>
          <RestoreBar memory={memory} />
        </Card>
      )}
      {memory.replacedTexts.map((replacedText) => (
        <ReplacedTextCard
          key={replacedText.id}
          memory={memory}
          replacedText={replacedText}
        />
      ))}
      <StoryCard memory={memory} onOpen={openViewer} />
      <MemoryGallery memory={memory} onOpen={openViewer} />
      {!memory.deletesAt && (
        <>
          <ExpensesCard memory={memory} onChange={changeExpense}>
            <SettleButton memory={memory} />
          </ExpensesCard>
          <Button
            label="Delete memory"
            icon={Trash}
            variant="danger"
            onPress={handleDelete}
            className="mt-2"
          />
        </>
      )}
    </>
  );
}
