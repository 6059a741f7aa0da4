import { useQuery } from "@tanstack/react-query";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { SelectionGrid } from "#components/Media/SelectionGrid";
import { Button } from "#components/ui/Button";
import { EmptyState } from "#components/ui/EmptyState";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Skeleton } from "#components/ui/Skeleton";
import { useAssetImport } from "#hooks/useAssetImport";
import { useServices } from "#hooks/useServices";

export function DayPhotosPicker({ date, limit, onPick }) {
  const { gallery } = useServices();
  const { importAssets, progress } = useAssetImport();
  const [selectedItems, setSelectedItems] = useState([]);
  const query = useQuery({
    queryKey: ["gallery", date],
    queryFn: () => gallery.listDayItems(date),
    networkMode: "always",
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
    return (
      <QueryFallback query={query} skeleton={<Skeleton className="h-56" />} />
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={Images}
        title="Nothing from that day"
        message="None of the photos that Twomorrow may see were taken then. You can still pick any yourself."
      />
    );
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
