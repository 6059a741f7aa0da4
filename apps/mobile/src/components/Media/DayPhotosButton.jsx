import CalendarSearch from "lucide-react-native/icons/calendar-search";
import { useState } from "react";
import { DayPhotosPicker } from "#components/Media/DayPhotosPicker";
import { Button } from "#components/ui/Button";
import { Sheet } from "#components/ui/Sheet";
import { usePermission } from "#hooks/usePermission";
import { useServices } from "#hooks/useServices";
import { formatDayMonth } from "#utils/format";

/** Offers the library's photos of `date`. `onPick` gets the same result as `pickMedia`. */
export function DayPhotosButton({ date, limit, onPick }) {
  const { gallery } = useServices();
  const requestPermission = usePermission("library");
  const [isOpen, setIsOpen] = useState(false);
  if (!gallery.canListDay) return null;

  function handlePick(result) {
    setIsOpen(false);
    onPick(result);
  }

  return (
    <>
      <Button
        label="Photos from that day"
        variant="soft"
        small
        icon={CalendarSearch}
        onPress={async () => setIsOpen(await requestPermission())}
      />
      <Sheet
        visible={isOpen}
        title={`From ${formatDayMonth(date)}`}
        onClose={() => setIsOpen(false)}
      >
        <DayPhotosPicker date={date} limit={limit} onPick={handlePick} />
      </Sheet>
    </>
  );
}
