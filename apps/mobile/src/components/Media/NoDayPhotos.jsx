import Images from "lucide-react-native/icons/images";
import { Button } from "#components/ui/Button";
import { EmptyState } from "#components/ui/EmptyState";
import { useMediaPicker } from "#hooks/useMediaPicker";

export function NoDayPhotos({ limit, onPick }) {
  const { pickMedia, progress } = useMediaPicker();
  return (
    <>
      <EmptyState
        icon={Images}
        title="Nothing from that day"
        message="None of the photos that Twomorrow may see were taken then."
        className="py-4"
      />
      <Button
        label="Choose from gallery"
        loading={progress !== null}
        onPress={async () => onPick(await pickMedia({ limit }))}
      />
    </>
  );
}
