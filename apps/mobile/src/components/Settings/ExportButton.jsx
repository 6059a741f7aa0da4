import Download from "lucide-react-native/icons/download";
import { Button } from "#components/ui/Button";
import { Text } from "#components/ui/Text";
import { useExport } from "#hooks/useExport";

export function ExportButton({ coupleId, ...buttonProps }) {
  const { startExport, isPreparing, hasStarted } = useExport(coupleId);
  return (
    <>
      {hasStarted && (
        <Text
          variant="caption"
          role="status"
          aria-live="polite"
          className="text-center font-bold text-accent"
        >
          Your download has opened in the browser. Let it finish there.
        </Text>
      )}
      <Button
        icon={Download}
        loading={isPreparing}
        onPress={startExport}
        {...buttonProps}
      />
    </>
  );
}
