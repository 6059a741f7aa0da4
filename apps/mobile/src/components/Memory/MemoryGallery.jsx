import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import {
  AttachmentGrid,
  AttachmentTile,
  GRID_CELL_CLASSES,
} from "#components/Memory/AttachmentGrid";
import { Card } from "#components/ui/Card";
import { ErrorText } from "#components/ui/ErrorText";
import { Section } from "#components/ui/Section";
import { useMemoryWrites } from "#hooks/useMemory";
import { useTw } from "#hooks/useTw";
import { describeAttachment } from "#utils/memories/descriptions";

function isFailedUpload({ meta, status }) {
  return meta.action === "addAttachment" && status === "failed";
}

export function MemoryGallery({ memory, onOpen }) {
  const tw = useTw();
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
          {failedUploads.map(({ recordKey, file }) => (
            <View key={recordKey} style={tw(GRID_CELL_CLASSES)}>
              <AttachmentTile
                attachment={{ id: recordKey, media: file }}
                writes={writes}
                label={`Unsent ${file.kind}`}
                onPress={() => navigation.navigate("PendingWrites")}
              />
            </View>
          ))}
          {attachments.map((attachment, index) => (
            <View key={attachment.id} style={tw(GRID_CELL_CLASSES)}>
              <AttachmentTile
                attachment={attachment}
                writes={writes}
                label={describeAttachment(attachments, index)}
                onPress={() => onOpen(attachment)}
              />
            </View>
          ))}
        </AttachmentGrid>
      </Section>
    </Card>
  );
}
