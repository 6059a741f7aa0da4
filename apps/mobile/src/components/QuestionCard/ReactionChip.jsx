import Heart from "lucide-react-native/icons/heart";
import { useState } from "react";
import { IconChoices } from "#components/QuestionCard/IconChoices";
import { Button } from "#components/ui/Button";
import { Chip } from "#components/ui/Chip";
import { Sheet } from "#components/ui/Sheet";
import { useDayWrites } from "#hooks/useDayWrites";
import { REACTION_OPTIONS } from "./reactionOptions.js";

export function ReactionChip({ day }) {
  const [isOpen, setIsOpen] = useState(false);
  const { setReaction } = useDayWrites(day);

  function selectReaction(reaction) {
    setReaction(reaction);
    setIsOpen(false);
  }

  return (
    <>
      <Chip icon={Heart} label="React" onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title="Your reaction"
        onClose={() => setIsOpen(false)}
      >
        <IconChoices
          label="Reaction"
          options={REACTION_OPTIONS}
          value={day.myReaction}
          onSelect={selectReaction}
        />
        {day.myReaction && (
          <Button
            label="Remove reaction"
            variant="ghost"
            small
            onPress={() => selectReaction(null)}
          />
        )}
      </Sheet>
    </>
  );
}
