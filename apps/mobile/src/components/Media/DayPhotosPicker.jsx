import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { NoDayPhotos } from "#components/Media/NoDayPhotos";
import {
  SelectionGrid,
  SelectionGridSkeleton,
} from "#components/Media/SelectionGrid";
import { Button } from "#components/ui/Button";
import { QueryFallback } from "#components/ui/QueryFallback";
import { useAssetImport } from "#hooks/useAssetImport";
import { useServices } from "#hooks/useServices";

// The message of `cause` comes from the native module and is not written for users.
function throwGalleryError(cause) {
  throw new Error("Your phone couldn’t list its photos. Please try again.", {
    cause,
  });
}

export function DayPhotosPicker({ date, limit, onPick }) {
  const { gallery } = useServices();
  const { importAssets, progress } = useAssetImport();
  const [selectedItems, setSelectedItems] = useState([]);
  const query = useQuery({
    queryKey: ["gallery", date],
    queryFn: () => gallery.listDayItems(date).catch(throwGalleryError),
    networkMode: "always",
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });

  async function addSelection() {
    const result = await importAssets(
      selectedItems.slice(0, limit),
      gallery.loadAsset,
    );
    onPick({ ...result, isOverLimit: selectedItems.length > limit });
  }

  if (!query.data) {
    return <QueryFallback query={query} skeleton={<SelectionGridSkeleton />} />;
  }
  if (query.data.length === 0) {
    return <NoDayPhotos limit={limit} onPick={onPick} />;
  }
  return (
    <>
      <SelectionGrid
        items={query.data}
        value={selectedItems}
        onChange={setSelectedItems}
      />
      <Button
        label={
          selectedItems.length > 0
            ? `Add ${selectedItems.length}`
            : "Tap the ones to add"
        }
        disabled={selectedItems.length === 0}
        loading={progress !== null}
        onPress={addSelection}
      />
    </>
  );
}
