import { onlineManager } from "@tanstack/react-query";
import { createId } from "#utils/createId";
import { getCoupleId } from "#utils/coupleCache";
import {
  createEntryStore,
  INITIAL_ENTRY_STATE,
} from "#utils/outbox/entryStore";
import { selectEntriesToDiscard } from "#utils/outbox/policy";
import { createSender } from "#utils/outbox/sender";
import { hasRefetchedResources } from "#utils/queryClient";
import { raceTimeout } from "#utils/raceTimeout";
import { createStorageNamespace } from "#utils/storageNamespace";

const SUBMIT_TIMEOUT_MS = 3000;
const QUEUED_OUTCOME = { status: "queued" };

/**
 * One user's durable queue of writes. An entry is "queued", "sending", then "failed" or "sent".
 * A sent entry stays until the query cache reflects it, so that a stale response cannot undo it.
 */
export function createOutbox({
  services,
  userId,
  queryClient,
  transport,
  serverClock,
  requestRefetch,
  saveQueryCache,
  releaseFile,
}) {
  const { reportError } = services.crashReports;
  const entries = createEntryStore(
    createStorageNamespace(services.storage, `outbox:${userId}:`),
  );
  const submitResolvers = new Map();
  const submitStoredListeners = new Set();
  const sender = createSender({
    entries,
    transport,
    onSuccess: handleSuccess,
    onFailure: handleFailure,
    onDrop: dropEntry,
    onRequeue: ({ id }) => resolveSubmit(id, QUEUED_OUTCOME),
  });
  let lastTimestamp = 0;
  let coupleId = null;

  function resolveSubmit(id, outcome) {
    submitResolvers.get(id)?.(outcome);
  }

  function handleSuccess({ id, resources }, data) {
    requestRefetch(resources);
    entries.update(id, { status: "sent" });
    entries.save(id).catch(reportError);
    resolveSubmit(id, { status: "sent", data });
    removeRefetchedEntries();
  }

  function handleFailure(entry, error) {
    if (submitResolvers.has(entry.id)) return dropEntry(entry, error);
    const { code, message, field } = error;
    entries.update(entry.id, {
      status: "failed",
      error: { code, message, field },
    });
    entries.save(entry.id).catch(reportError);
  }

  function dropEntry(entry, error) {
    for (const { id } of selectEntriesToDiscard(entries.getAll(), entry)) {
      entries.remove(id).catch(reportError);
      resolveSubmit(id, { status: "refused", error });
    }
  }

  async function removeEntryAndFile({ id, file }) {
    sender.cancelEntry(id);
    await entries.remove(id);
    if (file) await releaseFile(file);
  }

  function removeRefetchedEntries() {
    const refetchedEntries = entries
      .getAll()
      .filter(({ status }) => status === "sent")
      .filter(({ resources }) => hasRefetchedResources(queryClient, resources));
    if (refetchedEntries.length === 0) return;
    refetchedEntries.forEach(({ id }) => entries.removeFromMemory(id));
    // A restart needs the stored entries until the stored cache reflects them too.
    saveQueryCache()
      // On a full disk they are removed anyway, because that frees their files.
      .catch(reportError)
      .then(() => Promise.all(refetchedEntries.map(removeEntryAndFile)))
      .catch(reportError);
  }

  function buildEntry(write) {
    // The server orders edits by writtenAt, so it increases even if the clock does not.
    lastTimestamp = Math.max(serverClock.getTimestamp(), lastTimestamp + 1);
    return {
      ...write,
      ...INITIAL_ENTRY_STATE,
      id: createId(),
      userId,
      coupleId,
      writtenAt: new Date(lastTimestamp).toISOString(),
    };
  }

  async function addEntry(entry) {
    entries.add(entry);
    await entries.save(entry.id).catch((error) => handleFailure(entry, error));
    sender.sendReadyEntries();
  }

  /** Queues all of `writes`, or rejects and queues none if one cannot be stored. */
  async function enqueueAll(writes) {
    await entries.saveAndAddAll(writes.map(buildEntry));
    sender.sendReadyEntries();
  }

  /** Resolves to "sent" or "queued". A refusal rejects instead of becoming a failed entry. */
  async function submit(write) {
    const entry = buildEntry(write);
    const { id } = entry;
    const pendingOutcome = new Promise((resolve) => {
      submitResolvers.set(id, resolve);
    });
    await addEntry(entry);
    // An entry that could not be stored has been dropped.
    if (entries.find(id)) {
      submitStoredListeners.forEach((listener) => listener());
    }
    if (!onlineManager.isOnline()) resolveSubmit(id, QUEUED_OUTCOME);
    const outcome = await raceTimeout(
      pendingOutcome,
      SUBMIT_TIMEOUT_MS,
      QUEUED_OUTCOME,
    );
    submitResolvers.delete(id);
    if (outcome.error) throw outcome.error;
    return outcome;
  }

  /** Calls `listener` whenever `submit` has stored a write. Returns the unsubscribe function. */
  function onSubmitStored(listener) {
    submitStoredListeners.add(listener);
    return () => submitStoredListeners.delete(listener);
  }

  function retry(id) {
    if (entries.find(id)?.status === "failed") {
      entries.update(id, INITIAL_ENTRY_STATE);
      entries.save(id).catch(reportError);
    }
    sender.flush();
  }

  async function discard(id) {
    const entry = entries.find(id);
    if (!entry) return;
    const discardedEntries = selectEntriesToDiscard(entries.getAll(), entry);
    await Promise.all(discardedEntries.map(removeEntryAndFile));
    sender.sendReadyEntries();
  }

  async function restore() {
    await entries.restore();
    const lastEntry = entries.getAll().at(-1);
    if (lastEntry) lastTimestamp = Date.parse(lastEntry.writtenAt);
  }

  function handleCacheChange() {
    // An import can finish after an unpairing, and its write still belongs to that couple.
    coupleId = getCoupleId(queryClient) ?? coupleId;
    removeRefetchedEntries();
  }

  function start() {
    coupleId = getCoupleId(queryClient);
    const stopSender = sender.start();
    const unsubscribe = queryClient
      .getQueryCache()
      .subscribe(handleCacheChange);
    return () => {
      stopSender();
      unsubscribe();
    };
  }

  return {
    store: entries.store,
    restore,
    start,
    enqueue: (write) => addEntry(buildEntry(write)),
    enqueueAll,
    submit,
    onSubmitStored,
    retry,
    discard,
    flush: sender.flush,
    clear: () => Promise.all(entries.getAll().map(removeEntryAndFile)),
  };
}
