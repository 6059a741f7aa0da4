import { focusManager, onlineManager } from "@tanstack/react-query";
import { HOUR_MS } from "@twomorrow/rules";
import fc from "fast-check";
import { createErrorResponse, NO_RESPONSE } from "../support/apiStub";
import {
  advanceTime,
  buildWrite,
  startDataLayer,
  stopDataLayers,
} from "../support/dataLayer";

const RESPONSE_DELAY_MS = 50;

const stepsArbitrary = fc.array(
  fc.oneof(
    fc.record({ noteId: fc.constantFrom("a", "b") }),
    fc.record({ isOnline: fc.boolean() }),
    fc.record({ elapsedMs: fc.constantFrom(0, 30, 2000) }),
    fc.constant({ restarts: true }),
  ),
  { maxLength: 40, size: "max" },
);
const faultsArbitrary = fc.array(
  fc.constantFrom("none", "requestLost", "responseLost", "serverFault"),
);

/** Applies each write id once, as the server does, and consumes one of `faults` per request. */
function createFaultyServer(faults) {
  const appliedIds = new Set();
  const appliedValues = { a: [], b: [] };

  async function handleWrite({ body, headers }) {
    const fault = faults.shift();
    if (fault === "requestLost") return NO_RESPONSE;
    if (fault === "serverFault") return createErrorResponse(503);
    if (!appliedIds.has(headers["X-Write-Id"])) {
      appliedIds.add(headers["X-Write-Id"]);
      appliedValues[body.noteId].push(body.value);
    }
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return fault === "responseLost" ? NO_RESPONSE : {};
  }

  return {
    appliedValues,
    routes: { "PATCH /notes/a": handleWrite, "PATCH /notes/b": handleWrite },
  };
}

async function runSteps(steps, routes) {
  const writtenValues = { a: [], b: [] };
  let phone = await startDataLayer({ routes });
  for (const [value, step] of steps.entries()) {
    const { noteId } = step;
    if (noteId) {
      writtenValues[noteId].push(value);
      await phone.outbox.enqueue(
        buildWrite("PATCH", noteId, { body: { noteId, value } }),
      );
    }
    if ("isOnline" in step) onlineManager.setOnline(step.isOnline);
    if ("elapsedMs" in step) await advanceTime(step.elapsedMs);
    if (step.restarts) phone = await phone.restart();
  }
  onlineManager.setOnline(true);
  await advanceTime(HOUR_MS);
  stopDataLayers();
  return { writtenValues, remainingEntries: phone.listEntries() };
}

test("each write is applied once and in order, through any faults and restarts", async () => {
  // In the background there is no socket, whose reconnect timers would fill the simulated hour.
  focusManager.setFocused(false);
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faults) => {
      const server = createFaultyServer([...faults]);
      const { writtenValues, remainingEntries } = await runSteps(
        steps,
        server.routes,
      );
      expect(server.appliedValues).toEqual(writtenValues);
      expect(remainingEntries).toEqual([]);
    }),
  );
});
