import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Trash from "lucide-react-native/icons/trash";
import { MediaThumbnail } from "#components/Media/MediaThumbnail";
import { FailedWriteDetails } from "#components/PendingWrites/FailedWriteDetails";
import { Card } from "#components/ui/Card";
import { IconButton } from "#components/ui/IconButton";
import { IconTile } from "#components/ui/IconTile";
import { ListRow } from "#components/ui/ListRow";
import { ProgressBar } from "#components/ui/ProgressBar";
import { useIsOnline } from "#hooks/useIsOnline";
import { useOutbox } from "#hooks/useOutbox";
import { confirmAction } from "#utils/confirm";

function describeStatus({ status, isBackingOff }, isOnline) {
  if (status === "failed") return "Not sent";
  if (status === "sending") return "Sending…";
  if (!isOnline) return "Waiting for network";
  return isBackingOff ? "Trying again shortly" : "Waiting its turn";
}

/** A thumbnail opens the viewer, where a file that cannot be sent can still be saved. */
function WritePreview({ write: { file, label, status } }) {
  const navigation = useNavigation();
  const isFailed = status === "failed";
  if (!file || file.kind === "audio") {
    return (
      <IconTile icon={isFailed ? CircleAlert : CloudUpload} danger={isFailed} />
    );
  }
  return (
    <MediaThumbnail
      media={file.poster ?? file}
      label={`View ${label}`}
      onPress={() => navigation.navigate("MediaViewer", { items: [file] })}
      className="h-11 w-11"
    />
  );
}

export function PendingWriteCard({ write }) {
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { id, label, status, file, progress } = write;

  async function discardWrite() {
    const isConfirmed = await confirmAction({
      title: "Discard this?",
      message: write.isCreate
        ? "It hasn’t been sent, so it will be gone for good, with anything you added to it."
        : "It hasn’t been sent, so it will be gone for good.",
      confirmLabel: "Discard",
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (isConfirmed) await outbox.discard(id);
  }

  return (
    <Card>
      <ListRow
        title={label}
        titleLineCount={2}
        subtitle={describeStatus(write, isOnline)}
        leading={<WritePreview write={write} />}
        trailing={
          <IconButton
            icon={Trash}
            label={`Discard ${label}`}
            variant="plain"
            onPress={discardWrite}
          />
        }
      />
      {status === "sending" && file && (
        <ProgressBar value={progress} label={`Sending ${label}`} />
      )}
      {status === "failed" && <FailedWriteDetails write={write} />}
    </Card>
  );
}
