import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Star from "lucide-react-native/icons/star";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { MediaImage } from "#components/Media/MediaImage";
import { Button } from "#components/ui/Button";
import { Sheet } from "#components/ui/Sheet";
import { useTw } from "#hooks/useTw";
import { describeAttachment } from "#utils/memories/descriptions";

export function AttachmentSheet({
  attachments,
  index,
  isCover,
  editor,
  onClose,
}) {
  const tw = useTw();
  const { id, media } = attachments[index];

  function closeAfter(applyChange) {
    applyChange(id);
    onClose();
  }

  return (
    <Sheet
      visible
      title={describeAttachment(attachments, index)}
      onClose={onClose}
    >
      <MediaImage media={media} className="aspect-3/2 w-full rounded-card" />
      <View style={tw("flex-row gap-2")}>
        <Button
          label="Move earlier"
          icon={ArrowLeft}
          variant="soft"
          small
          disabled={index === 0}
          onPress={() => editor.moveAttachment(id, index - 1)}
          className="flex-1 px-2"
        />
        <Button
          label="Move later"
          icon={ArrowRight}
          variant="soft"
          small
          disabled={index === attachments.length - 1}
          onPress={() => editor.moveAttachment(id, index + 1)}
          className="flex-1 px-2"
        />
      </View>
      <Button
        label={isCover ? "This is the cover" : "Make it the cover"}
        icon={Star}
        disabled={isCover}
        onPress={() => closeAfter(editor.setCover)}
      />
      <Button
        label="Remove from memory"
        icon={Trash}
        variant="danger"
        onPress={() => closeAfter(editor.removeAttachment)}
      />
    </Sheet>
  );
}
