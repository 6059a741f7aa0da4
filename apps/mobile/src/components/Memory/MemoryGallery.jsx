import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import {
  AttachmentGrid,
  AttachmentTile,
  findUploadWrite,
  GRID_CELL_CLASSES,
} from "#components/Memory/AttachmentGrid";
import { Card } from "#components/ui/Card";
import { ErrorText } from "#components/ui/ErrorText";
import { Section } from "#components/ui/Section";
import { useMemoryWrites } from "#hooks/useMemory";
import { useStableCallback } from "#hooks/useStableCallback";
import { useTw } from "#hooks/useTw";
import { describeAttachment } from "#utils/memories/descriptions";

function isFailedUpload({ meta, status }) {
  return meta.action === "addAttachment" && status === "failed";
}

// Memoized, because every progress event of every upload renders the gallery.
const GalleryCell = memo(function GalleryCell({ id, onOpen, ...tileProps }) {
  const tw = useTw();
  return (
    <View style={tw(GRID_CELL_CLASSES)}>
      <AttachmentTile {...tileProps} onPress={() => onOpen(id)} />
    </View>
  );
});

/** `onOpen` receives an attachment's id. */
export function MemoryGallery({ memory, onOpen }) {
  const openAttachment = useStableCallback(onOpen);
  const navigation = useNavigation();
  const { attachments } = memory;
  const writes = useMemoryWrites(memory.id);
  const failedUploads = writes.filter(isFailedUpload);
  const errorMessages = new Set(
    failedUploads.map(({ error }) => error.message),
  );

  if (attachments.length + failedUploads.length === 0) return null;
  return (
    <Card>
      <Section title="Photos and videos">
        <ErrorText>{[...errorMessages].join("\n")}</ErrorText>
        <AttachmentGrid>
          {failedUploads.map((write) => (
            <GalleryCell
              key={write.recordKey}
              media={write.file}
              write={write}
              label={`Unsent ${write.file.kind}`}
              onOpen={() => navigation.navigate("PendingWrites")}
            />
          ))}
          {attachments.map((attachment, index) => (
            <GalleryCell
              key={attachment.id}
              id={attachment.id}
              media={attachment.media}
              write={findUploadWrite(writes, attachment)}
              label={describeAttachment(attachments, index)}
              onOpen={openAttachment}
            />
          ))}
        </AttachmentGrid>
      </Section>
    </Card>
  );
}
