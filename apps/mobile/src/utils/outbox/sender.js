import { onlineManager } from "@tanstack/react-query";
import { MINUTE_MS } from "@twomorrow/rules";
import { getBackoffDelay } from "#utils/backoff";
import {
  getFailureAction,
  needsUpload,
  selectSendableEntries,
} from "#utils/outbox/policy";

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const PROGRESS_STEP = 0.05;

/**
 * Sends and retries the queued `entries`. Each attempt ends in one of `onSuccess(entry, data)`,
 * `onFailure(entry, error)`, `onDrop(entry, error)` and `onRequeue(entry)`.
 */
export function createSender({ entries, transport, ...callbacks }) {
  const abortControllers = new Map();
  const retryTimers = new Map();
  let isRunning = false;

  function sendReadyEntries() {
    if (!isRunning || !onlineManager.isOnline()) return;
    selectSendableEntries(entries.getAll()).forEach(sendEntry);
  }

  async function sendEntry({ id }) {
    const controller = new AbortController();
    const { signal } = controller;
    abortControllers.set(id, controller);
    entries.update(id, { status: "sending" });
    try {
      await entries.save(id);
      const data = await transferEntry(id, signal);
      if (!signal.aborted) callbacks.onSuccess(entries.find(id), data);
    } catch (error) {
      if (!signal.aborted) handleError(entries.find(id), error);
    }
    abortControllers.delete(id);
    sendReadyEntries();
  }

  async function transferEntry(id, signal) {
    if (needsUpload(entries.find(id))) {
      const mediaKey = await transport.uploadFile(entries.find(id), {
        signal,
        onProgress: (progress) => reportProgress(id, progress),
      });
      entries.update(id, { mediaKey, progress: 1 });
      await entries.save(id);
    }
    return transport.sendWrite(entries.find(id), { signal });
  }

  // Every update renders the overlays, so small increments are skipped.
  function reportProgress(id, progress) {
    if (Math.abs(progress - entries.find(id)?.progress) >= PROGRESS_STEP) {
      entries.update(id, { progress });
    }
  }

  function handleError(entry, error) {
    const action = getFailureAction(entry, error, onlineManager.isOnline());
    if (action === "drop") return callbacks.onDrop(entry, error);
    if (action === "fail") return callbacks.onFailure(entry, error);
    if (action === "backOff") startBackoff(entry);
    entries.update(entry.id, { status: "queued" });
    callbacks.onRequeue(entry);
  }

  function startBackoff({ id, retryCount }) {
    const delayMs = getBackoffDelay(retryCount + 1, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      endBackoff(id);
      sendReadyEntries();
    }, delayMs);
    retryTimers.set(id, timer);
    entries.update(id, { isBackingOff: true, retryCount: retryCount + 1 });
  }

  function endBackoff(id) {
    clearTimeout(retryTimers.get(id));
    retryTimers.delete(id);
    entries.update(id, { isBackingOff: false });
  }

  /** Ends every backoff early, for when the server is known to be reachable again. */
  function flush() {
    [...retryTimers.keys()].forEach(endBackoff);
    sendReadyEntries();
  }

  function cancelEntry(id) {
    abortControllers.get(id)?.abort();
    endBackoff(id);
  }

  function start() {
    const unsubscribe = onlineManager.subscribe(flush);
    isRunning = true;
    sendReadyEntries();
    return () => {
      isRunning = false;
      unsubscribe();
      entries.getAll().forEach(({ id }) => cancelEntry(id));
    };
  }

  return { start, sendReadyEntries, flush, cancelEntry };
}
