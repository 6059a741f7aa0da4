import { useState } from "react";
import { CountdownForm } from "#components/Today/CountdownForm";
import { Sheet } from "#components/ui/Sheet";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useNow } from "#hooks/useNow";
import { formatCountdown } from "#utils/todayText";

export function Countdown({ meetAt }) {
  const [isOpen, setIsOpen] = useState(false);
  const countdownText = formatCountdown(meetAt, useNow());
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Touchable className="pb-3 pt-1.5" onPress={() => setIsOpen(true)}>
        <Text
          variant="caption"
          className={!countdownText && "font-bold text-accent"}
        >
          {countdownText ?? "Start a countdown"}
        </Text>
      </Touchable>
      <Sheet
        visible={isOpen}
        title="When do you next meet?"
        onClose={closeSheet}
      >
        <CountdownForm meetAt={countdownText && meetAt} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
