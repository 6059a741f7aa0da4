import { FLAG_REASONS } from "@twomorrow/rules";
import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import { ErrorText } from "#components/ui/ErrorText";
import { IconButton } from "#components/ui/IconButton";
import { ListRow } from "#components/ui/ListRow";
import { Sheet } from "#components/ui/Sheet";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useFlagQuestion } from "#hooks/useFlagQuestion";
import { FLAG_REASON_DETAILS } from "#utils/flagReasons";

function FlagReasons({ day, onDone }) {
  const { partner } = useCouple();
  const { mutate, variables, isPending, error } = useFlagQuestion(day, {
    onDone,
  });
  return (
    <>
      <Text className="text-muted">
        You won’t be asked it again, and {partner.name} is never told.
      </Text>
      {FLAG_REASONS.map((reason) => (
        <ListRow
          key={reason}
          loading={isPending && variables === reason}
          disabled={isPending}
          onPress={() => mutate(reason)}
          {...FLAG_REASON_DETAILS[reason]}
        />
      ))}
      <ErrorText>{error?.message}</ErrorText>
    </>
  );
}

export function FlagButton({ day }) {
  // Holds the question that was on screen at the tap, in case it is swapped under the open sheet.
  const [question, setQuestion] = useState(null);
  const closeSheet = () => setQuestion(null);
  return (
    <>
      <IconButton
        icon={Flag}
        label="Flag this question"
        variant="plain"
        className="-my-1 -mr-3"
        onPress={() => setQuestion(day.question)}
      />
      <Sheet
        visible={question !== null}
        title="Not the right question?"
        onClose={closeSheet}
      >
        <FlagReasons day={{ ...day, question }} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
