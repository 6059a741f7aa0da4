import { useNavigation } from "@react-navigation/native";
import {
  MEMORY_RETENTION_DAY_COUNT,
  MEMORY_TEXT_MAX_LENGTH,
} from "@twomorrow/rules";
import { ExpensesCard } from "#components/Expenses/ExpensesCard";
import { VoiceRecorder } from "#components/Media/VoiceRecorder";
import { AttachmentsCard } from "#components/MemoryEditor/AttachmentsCard";
import { TripField } from "#components/MemoryEditor/TripField";
import { PlaceField } from "#components/Place/PlaceField";
import { RecordEditor } from "#components/Record/RecordEditor";
import { Card } from "#components/ui/Card";
import { DateField } from "#components/ui/DateField";
import { FormField } from "#components/ui/FormField";
import { useAttachmentEditor } from "#hooks/useAttachmentEditor";
import { useExpenseDraft } from "#hooks/useExpenseDraft";
import { useMemoryActions } from "#hooks/useMemoryActions";
import { useMemoryEditor } from "#hooks/useMemoryEditor";
import { useLocalDate } from "#hooks/useNow";
import { showUndoToast } from "#utils/toasts";

const DELETE_MESSAGE = `It waits in Recently deleted for ${MEMORY_RETENTION_DAY_COUNT} days, where either of you can bring it back.`;

export function MemoryForm({ memory, isNew = false }) {
  const navigation = useNavigation();
  const today = useLocalDate();
  const editor = useMemoryEditor(memory, { isNew, onSaved: handleSaved });
  const attachmentEditor = useAttachmentEditor(editor);
  const expenseDraft = useExpenseDraft(memory, { isNew });
  const { deleteMemory, restoreMemory } = useMemoryActions(memory);
  const { control } = editor.form;

  function handleSaved() {
    if (isNew) {
      expenseDraft.moveToSavedMemory();
      navigation.replace("Memory", { id: memory.id });
    } else {
      navigation.goBack();
    }
  }

  function handleDiscard() {
    expenseDraft.clearDraft();
    return editor.discardDraft();
  }

  async function handleDelete() {
    // Also closes the memory's own screen, which is below this one.
    navigation.pop(2);
    await deleteMemory();
    showUndoToast("Moved to Recently deleted", restoreMemory);
  }

  return (
    <RecordEditor
      noun="memory"

      form={editor.form}
      submit={editor.saveMemory}
      hasChanges={editor.hasChanges || expenseDraft.hasDraft}
      disabled={Boolean(attachmentEditor.progress)}
      onDiscard={handleDiscard}
      deleteMessage={DELETE_MESSAGE}
      onDelete={isNew ? undefined : handleDelete}
    >
      <Card>
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="What will you call this one?"
        />
        <FormField
          control={control}
          name="date"
          as={DateField}
          label="Date"
          max={today}
        />
      </Card>
      <AttachmentsCard
        memory={editor.preview}
        control={control}
        editor={attachmentEditor}
      />
      <Card>
        <FormField
          control={control}
          name="text"
          label="The story"
          placeholder="The small things you’ll want back in ten years"
          multiline
          limit={MEMORY_TEXT_MAX_LENGTH}
        />
        <VoiceRecorder
          label="Voice note"
          value={editor.preview.voice}
          onChange={editor.setVoice}
        />
      </Card>
      <Card>
        <FormField
          control={control}
          name="place"
          as={PlaceField}
          label="Place"
        />
        <FormField
          control={control}
          name="tripId"
          as={TripField}
          label="Trip"
        />
      </Card>
      <ExpensesCard
        memory={editor.preview}
        draftKey={expenseDraft.key}
        onChange={editor.changeExpense}
      />
    </RecordEditor>
  );
}
