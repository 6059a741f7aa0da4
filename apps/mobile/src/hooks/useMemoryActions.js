import { useOutbox } from "#hooks/useOutbox";
import {
  buildDeleteWrite,
  buildDiscardTextWrite,
  buildExpenseWrite,
  buildRestoreWrite,
  buildUpdateWrite,
} from "#utils/memories/writes";

/** The changes to `memory` that need no editor. All of them work offline. */
export function useMemoryActions(memory) {
  const outbox = useOutbox();

  function discardReplacedText({ id }) {
    return outbox.enqueue(buildDiscardTextWrite(memory, id));
  }

  // Both are queued at once, so that a restart cannot offer an adopted text again.
  function adoptReplacedText({ id }, text) {
    return outbox.enqueueAll([
      buildUpdateWrite(memory, { text, baseText: memory.text }),
      buildDiscardTextWrite(memory, id),
    ]);
  }

  return {
    deleteMemory: () => outbox.enqueue(buildDeleteWrite(memory)),
    restoreMemory: () => outbox.enqueue(buildRestoreWrite(memory)),
    changeExpense: (change) => outbox.submit(buildExpenseWrite(memory, change)),
    adoptReplacedText,
    discardReplacedText,
  };
}
