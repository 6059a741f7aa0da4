import { MAX_ATTACHMENT_COUNT } from "@twomorrow/rules";
import { useWatch } from "react-hook-form";
import { DayPhotosButton } from "#components/Media/DayPhotosButton";
import { EditableGrid } from "#components/MemoryEditor/EditableGrid";
import { Card } from "#components/ui/Card";
import { ErrorText } from "#components/ui/ErrorText";
import { ProgressBar } from "#components/ui/ProgressBar";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";

function ImportProgress({ doneCount, totalCount }) {
  return (
    <>
      <Text variant="caption">
        Getting them ready: {doneCount} of {totalCount}
      </Text>
      <ProgressBar value={doneCount / totalCount} label="Getting them ready" />
    </>
  );
}

/** `editor` is the result of `useAttachmentEditor`. */
export function AttachmentsCard({ memory, control, editor }) {
  const date = useWatch({ control, name: "date" });
  const count = memory.attachments.length;
  return (
    <Card>
      <Section
        title="Photos and videos"
        action={
          count > 0 && (
            <Text variant="caption">
              {count} of {MAX_ATTACHMENT_COUNT}
            </Text>
          )
        }
      >
        <ErrorText>{editor.messages.join("\n")}</ErrorText>
        <EditableGrid memory={memory} editor={editor} />
        {editor.progress && <ImportProgress {...editor.progress} />}
        {count > 1 && (
          <Text variant="caption">
            Hold and drag to reorder. Tap to choose the cover or remove one.
          </Text>
        )}
        {editor.remainingCount > 0 && !editor.progress && (
          <DayPhotosButton
            date={date}
            limit={editor.remainingCount}
            onPick={editor.addSelection}
          />
        )}
      </Section>
    </Card>
  );
}
