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

  /** Rejects, and keeps `replacedText`, if the server refuses `text`. */
  async function adoptReplacedText(replacedText, text) {
    await outbox.submit(
      buildUpdateWrite(memory, { text, baseText: memory.text }),
    );
    await discardReplacedText(replacedText);
  }

  return {
    deleteMemory: () => outbox.enqueue(buildDeleteWrite(memory)),
    restoreMemory: () => outbox.enqueue(buildRestoreWrite(memory)),
    changeExpense: (change) => outbox.submit(buildExpenseWrite(memory, change)),
    adoptReplacedText,
    discardReplacedText,
  };
}
