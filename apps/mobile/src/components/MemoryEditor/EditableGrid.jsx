import { findCover } from "@twomorrow/rules";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState } from "react";
import { View } from "react-native";
import {
  AttachmentGrid,
  AttachmentTile,
  findUploadWrite,
  GRID_CELL_CLASSES,
} from "#components/Memory/AttachmentGrid";
import { AttachmentSheet } from "#components/MemoryEditor/AttachmentSheet";
import { DraggableCell } from "#components/MemoryEditor/DraggableCell";
import { Chip } from "#components/ui/Chip";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useMemoryWrites } from "#hooks/useMemory";
import { useTw } from "#hooks/useTw";
import { describeAttachment } from "#utils/memories/descriptions";

const ADD_LABEL = "Add photos and videos";

function AddTile({ isWide, ...props }) {
  const tw = useTw();
  return (
    <View style={tw(GRID_CELL_CLASSES, isWide && "w-full")}>
      <Touchable
        aria-label={ADD_LABEL}
        className={[
          "items-center justify-center gap-1 rounded-field border border-dashed border-accent bg-soft",
          isWide ? "min-h-28 p-3" : "aspect-square",
        ]}
        {...props}
      >
        <Icon icon={ImagePlus} color="accent" size={26} />
        <Text className="text-center font-black text-caption text-accent">
          {isWide ? ADD_LABEL : "Add"}
        </Text>
      </Touchable>
    </View>
  );
}

/** `editor` is the result of `useAttachmentEditor`. */
export function EditableGrid({ memory, editor }) {
  const tw = useTw();
  const { attachments } = memory;
  const writes = useMemoryWrites(memory.id);
  const coverId = findCover(memory)?.id;
  const [selectedId, setSelectedId] = useState(null);
  const selectedIndex = attachments.findIndex(({ id }) => id === selectedId);

  function renderCell(attachment, index) {
    const { id } = attachment;
    const label = describeAttachment(attachments, index);
    return (
      <DraggableCell
        key={id}
        index={index}
        count={attachments.length}
        onDrop={(toIndex) => editor.moveAttachment(id, toIndex)}
      >
        <AttachmentTile
          media={attachment.media}
          write={findUploadWrite(writes, attachment)}
          label={id === coverId ? `${label}, cover` : label}
          onPress={() => setSelectedId(id)}
        >
          <View style={tw("absolute inset-0 p-1.5")}>
            {id === coverId && (
              <Chip label="Cover" variant="overlay" className="py-1" />
            )}
          </View>
        </AttachmentTile>
      </DraggableCell>
    );
  }

  return (
    <>
      <AttachmentGrid>
        {attachments.map(renderCell)}
        {editor.remainingCount > 0 && (
          <AddTile
            isWide={attachments.length === 0}
            disabled={Boolean(editor.progress)}
            onPress={editor.pickAttachments}
          />
        )}
      </AttachmentGrid>
      {selectedIndex !== -1 && (
        <AttachmentSheet
          attachments={attachments}
          index={selectedIndex}
          isCover={selectedId === coverId}
          editor={editor}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
