import { useNavigation } from "@react-navigation/native";
import { ExpensesCard } from "#components/Expenses/ExpensesCard";
import { SettleButton } from "#components/Expenses/SettleButton";
import { RestoreBar } from "#components/Memories/RestoreBar";
import { FailedWritesNotice } from "#components/Memory/FailedWritesNotice";
import { MemoryGallery } from "#components/Memory/MemoryGallery";
import { ReplacedTextCard } from "#components/Memory/ReplacedTextCard";
import { StoryCard } from "#components/Memory/StoryCard";
import { Card } from "#components/ui/Card";
import { useMemoryActions } from "#hooks/useMemoryActions";
import { getMemoryDraftKeys } from "#hooks/useMemoryEditor";

export function MemoryDetails({ memory }) {
  const navigation = useNavigation();
  const { changeExpense } = useMemoryActions(memory);

  function openViewer(id) {
    const attachments = memory.attachments.filter(({ media }) => media);
    navigation.navigate("MediaViewer", {
      items: attachments.map(({ media }) => ({
        ...media,
        caption: memory.title,
      })),
      index: attachments.findIndex((attachment) => attachment.id === id),
    });
  }

  return (
    <>
      {memory.deletesAt && (
        <Card>
          <RestoreBar memory={memory} />
        </Card>
      )}
      <FailedWritesNotice memoryId={memory.id} />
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
        <ExpensesCard
          memory={memory}
          draftKey={getMemoryDraftKeys(memory, { isNew: false }).expense}
          onChange={changeExpense}
        >
          <SettleButton memory={memory} />
        </ExpensesCard>
      )}
    </>
  );
}
