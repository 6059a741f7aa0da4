import fc from "fast-check";
import {
  addAttachments,
  buildEditWrites,
  changeExpense,
  moveAttachment,
  NO_EDITS,
  removeAttachment,
} from "#utils/memories/edits";
import {
  applyMemoryWrite,
  matchesFilters,
  overlayMemories,
} from "#utils/memories/overlay";
import { buildDeleteWrite } from "#utils/memories/writes";
import { NOW } from "./support/fixtures";
import {
  buildAttachments,
  buildExpense,
  buildMemory,
} from "./support/memoryFixtures";

const FILE = { name: "photo.jpg", kind: "photo" };

function previewEdits(memory, edits) {
  return buildEditWrites(memory, edits).reduce(applyMemoryWrite, memory);
}

function listIds({ attachments }) {
  return attachments.map(({ id }) => id);
}

/** Performs `steps` on a draft of `memory`, and on a plain array as the model. */
function performSteps(memory, steps) {
  let edits = NO_EDITS;
  const modelIds = listIds(memory);
  steps.forEach(([action, source, target], stepIndex) => {
    const currentIds = [...modelIds];
    if (action === "add" || modelIds.length === 0) {
      const id = `added-${stepIndex}`;
      modelIds.push(id);
      edits = addAttachments(edits, currentIds, [{ id, file: FILE }]);
      return;
    }
    const [id] = modelIds.splice(source % currentIds.length, 1);
    const toIndex = target % currentIds.length;
    if (action === "move") modelIds.splice(toIndex, 0, id);
    edits =
      action === "move"
        ? moveAttachment(edits, currentIds, id, toIndex)
        : removeAttachment(edits, id);
  });
  return { edits, modelIds };
}

const anySteps = fc.array(
  fc.tuple(fc.constantFrom("add", "move", "remove"), fc.nat(), fc.nat()),
);

test("any sequence of adds, moves and removals gives the order that the user made", () => {
  const memory = buildMemory({ attachments: buildAttachments(3) });
  fc.assert(
    fc.property(anySteps, (steps) => {
      const { edits, modelIds } = performSteps(memory, steps);
      expect(listIds(previewEdits(memory, edits))).toEqual(modelIds);
    }),
  );
});

test("writes that the cache already reflects change nothing", () => {
  const memory = buildMemory({ attachments: buildAttachments(3) });
  const newExpense = { original: null, expense: buildExpense() };
  fc.assert(
    fc.property(anySteps, (steps) => {
      const edits = changeExpense(
        performSteps(memory, steps).edits,
        newExpense,
      );
      const saved = previewEdits(memory, edits);
      expect(previewEdits(saved, edits)).toEqual(saved);
    }),
  );
});

test("an expense that is added and then removed needs no write", () => {
  const expense = buildExpense();
  const added = changeExpense(NO_EDITS, { original: null, expense });
  const edits = changeExpense(added, { original: expense, expense: null });

  expect(buildEditWrites(buildMemory(), edits)).toEqual([]);
});

test("a queued delete moves the memory into an empty Recently deleted", () => {
  const write = {
    ...buildDeleteWrite(buildMemory()),
    writtenAt: NOW.toISOString(),
  };

  const [memory] = overlayMemories([], [write]);

  expect(matchesFilters(memory, { view: "deleted" })).toBe(true);
  expect(matchesFilters(memory, {})).toBe(false);
});
