import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { Button } from "#components/ui/Button";
import { Sheet } from "#components/ui/Sheet";
import { Text } from "#components/ui/Text";
import { usePhotoSource } from "#hooks/usePhotoSource";

const SOURCES = [
  { source: "camera", label: "Take a photo", icon: Camera, variant: "primary" },
  {
    source: "gallery",
    label: "Choose from gallery",
    icon: Images,
    variant: "soft",
  },
];

/** Stays open until a photo arrives, because iOS cannot present a picker over a closing modal. */
export function PhotoSourceSheet({
  targetKey,
  message,
  onPick,
  children,
  ...sheetProps
}) {
  const { openSource, activeSource } = usePhotoSource(targetKey, (file) => {
    sheetProps.onClose();
    return onPick(file);
  });
  return (
    <Sheet {...sheetProps}>
      {message && <Text className="-mt-2 mb-1 text-muted">{message}</Text>}
      {SOURCES.map(({ source, ...buttonProps }) => (
        <Button
          key={source}
          loading={activeSource === source}
          disabled={activeSource !== null}
          onPress={() => openSource(source)}
          {...buttonProps}
        />
      ))}
      {children}
    </Sheet>
  );
}
