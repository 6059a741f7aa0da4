import { hasAvoidedTopic } from "@twomorrow/rules";
import { readContentFile } from "#utils/content";

export const PROMPTS = readContentFile("prompts.json");
export const PROMPTS_BY_ID = new Map(PROMPTS.map((item) => [item.id, item]));

const MIN_FINISHED_ROUNDS_BY_DEPTH = { 1: 0, 2: 10, 3: 30 };

/**
 * Picks an unused prompt at random, or else the least recently used one.
 * `usedPromptIds` is newest first, and `random` is a number from 0 up to 1.
 */
export function pickPrompt({
  finishedRoundCount,
  avoidedTopics,
  usedPromptIds,
  random,
}) {
  const allowedPrompts = PROMPTS.filter(
    (prompt) =>
      finishedRoundCount >= MIN_FINISHED_ROUNDS_BY_DEPTH[prompt.depth] &&
      !hasAvoidedTopic(prompt, avoidedTopics),
  );
  const usedIds = new Set(usedPromptIds);
  const unusedPrompts = allowedPrompts.filter(({ id }) => !usedIds.has(id));
  if (unusedPrompts.length > 0) {
    return unusedPrompts[Math.floor(random * unusedPrompts.length)];
  }
  return [...usedIds]
    .map((id) => PROMPTS_BY_ID.get(id))
    .findLast((prompt) => allowedPrompts.includes(prompt));
}
