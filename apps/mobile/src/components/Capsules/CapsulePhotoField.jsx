import { useState } from "react";
import { AddPhotoTile } from "#components/Media/AddPhotoTile";
import { MediaThumbnail } from "#components/Media/MediaThumbnail";
import { PhotoSourceSheet } from "#components/Media/PhotoSourceSheet";
import { Chip } from "#components/ui/Chip";
import { Field } from "#components/ui/Field";
import { useReleaseFile } from "#hooks/useReleaseFile";

export function CapsulePhotoField({ label, value, onChange, error }) {
  const releaseFile = useReleaseFile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  async function replacePhoto(file) {
    onChange(file);
    if (value) await releaseFile(value);
  }

  return (
    <Field label={label} error={error}>
      {value ? (
        <MediaThumbnail
          media={value}
          label="Change photo"
          onPress={openSheet}
          className="h-44"
        >
          <Chip
            variant="overlay"
            label="Change"
            className="absolute bottom-2 right-2"
          />
        </MediaThumbnail>
      ) : (
        <AddPhotoTile
          text="Add a photo"
          onPress={openSheet}
          className={[
            "h-44 rounded-field border-dashed",
            error ? "border-error" : "border-outline",
          ]}
        />
      )}
      <PhotoSourceSheet
        visible={isSheetOpen}
        title="A photo to seal"
        targetKey="capsule"
        onPick={replacePhoto}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}
