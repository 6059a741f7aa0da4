import { useEffect, useRef, useState } from "react";
import { useDraft } from "#hooks/useDraft";
import { useMediaPicker } from "#hooks/useMediaPicker";

/**
 * Gets one photo from the "camera" or the "gallery" for `onPick`. Android can kill the app while
 * either is open, so `targetKey` is stored, and the next mount with that key receives the photo.
 */
export function usePhotoSource(targetKey, onPick) {
  const { takePhoto, pickPhoto, recoverPhoto } = useMediaPicker();
  const [storedKey, setStoredKey, clearStoredKey] = useDraft(
    "photoTarget",
    null,
  );
  const [activeSource, setActiveSource] = useState(null);
  const needsRecovery = useRef(storedKey === targetKey);

  async function deliverPhoto(pendingFile) {
    try {
      const file = await pendingFile;
      if (file) await onPick(file);
    } finally {
      clearStoredKey();
      setActiveSource(null);
    }
  }

  useEffect(() => {
    if (!needsRecovery.current) return;
    needsRecovery.current = false;
    deliverPhoto(recoverPhoto());
  });

  function openSource(source) {
    setActiveSource(source);
    setStoredKey(targetKey);
    return deliverPhoto(source === "camera" ? takePhoto() : pickPhoto());
  }

  return { openSource, activeSource };
}
