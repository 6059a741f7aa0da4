import { useState } from "react";
import { HarmonyExplanation } from "#components/Today/HarmonyExplanation";
import { Chip } from "#components/ui/Chip";
import { Sheet } from "#components/ui/Sheet";

export function HarmonyChip({ harmony, icon }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {/* The touch target extends upwards, clear of the countdown's. */}
      <Chip
        icon={icon}
        label={harmony === null ? "Harmony" : `${harmony} harmony`}
        className="-mt-4 justify-end"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="Your harmony"
        onClose={() => setIsOpen(false)}
      >
        <HarmonyExplanation />
      </Sheet>
    </>
  );
}
