import { REPLY_MAX_LENGTH, replySchema } from "@twomorrow/rules";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState } from "react";
import { DraftTextForm } from "#components/QuestionCard/DraftTextForm";
import { Button } from "#components/ui/Button";
import { Chip } from "#components/ui/Chip";
import { Sheet } from "#components/ui/Sheet";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useDayWrites } from "#hooks/useDayWrites";

export function ReplyChip({ day }) {
  const [sheetState, setSheetState] = useState("closed");
  const { partner } = useCouple();
  const { sendReply, removeReply } = useDayWrites(day);
  const closeSheet = () => setSheetState("closed");

  function handleRemove() {
    removeReply();
    closeSheet();
  }

  return (
    <>
      <Chip
        icon={MessageCircle}
        label="Reply"
        onPress={() => setSheetState("opening")}
      />
      <Sheet
        visible={sheetState !== "closed"}
        onOpen={() =>
          setSheetState((state) => (state === "opening" ? "open" : state))
        }
        title={`Reply to ${partner.name}`}
        onClose={closeSheet}
      >
        <Text variant="caption" numberOfLines={3}>
          “{day.partnerAnswer.text}”
        </Text>
        <DraftTextForm
          draftKey={`reply:${day.id}`}
          schema={replySchema}
          savedText={day.myReply}
          label="Your reply"
          limit={REPLY_MAX_LENGTH}
          shouldFocus={sheetState === "open"}
          submitLabel="Send reply"
          onSubmit={sendReply}
          onDone={closeSheet}
        />
        {day.myReply && (
          <Button
            label="Remove reply"
            variant="ghost"
            small
            onPress={handleRemove}
          />
        )}
      </Sheet>
    </>
  );
}
