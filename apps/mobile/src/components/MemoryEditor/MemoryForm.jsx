import { useNavigation } from "@react-navigation/native";
import { MEMORY_TEXT_MAX_LENGTH } from "@twomorrow/rules";
import { ExpensesCard } from "#components/Expenses/ExpensesCard";
import { VoiceRecorder } from "#components/Media/VoiceRecorder";
import { AttachmentsCard } from "#components/MemoryEditor/AttachmentsCard";
import { TripField } from "#components/MemoryEditor/TripField";
import { PlaceField } from "#components/Place/PlaceField";
import { RecordEditor } from "#components/RecordEditor/RecordEditor";
import { Card } from "#components/ui/Card";
import { DateField } from "#components/ui/DateField";
import { FormField } from "#components/ui/FormField";
import { useAttachmentEditor } from "#hooks/useAttachmentEditor";
import { useDraftToast } from "#hooks/useDraftToast";
import { useMemoryEditor } from "#hooks/useMemoryEditor";
import { useLocalDate } from "#hooks/useNow";

export function MemoryForm({ memory, isNew = false }) {
  const navigation = useNavigation();
  const today = useLocalDate();
  const editor = useMemoryEditor(memory, { isNew, onSaved: handleSaved });
  const attachmentEditor = useAttachmentEditor(editor);
  const suppressDraftToast = useDraftToast(editor.hasChanges);
  const { control } = editor.form;

  function handleSaved() {
    suppressDraftToast();
    if (isNew) navigation.replace("Memory", { id: memory.id });
    else navigation.goBack();
  }

  function handleDiscard() {
    suppressDraftToast();
    return editor.discardDraft();
  }

  return (
    <RecordEditor
      noun="memory"
      isNew={isNew}
      form={editor.form}
      submit={editor.saveMemory}
      hasChanges={editor.hasChanges}
      disabled={Boolean(attachmentEditor.progress)}
      onDiscard={handleDiscard}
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
      <ExpensesCard memory={editor.preview} onChange={editor.changeExpense} />
    </RecordEditor>
  );
}
