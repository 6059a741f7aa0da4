import { isRefusal, STORAGE_FULL_CODE } from "#utils/apiError";

const MAX_CONCURRENT_UPLOADS = 2;
const MAX_CONCURRENT_REQUESTS = 4;
const MAX_UPLOAD_RETRY_COUNT = 3;

export function needsUpload(entry) {
  return Boolean(entry.file) && !entry.mediaKey;
}

function listRecordKeys(entry) {
  return [entry.recordKey, entry.waitsFor, entry.linksTo].filter(Boolean);
}

/** A refused edit blocks nothing, but nothing can be written to a record whose create was refused. */
function blocksRecord({ status, isCreate }) {
  return status === "failed" ? Boolean(isCreate) : status !== "sent";
}

function selectUnblockedEntries(entries) {
  const blockedKeys = new Set();
  const unblockedEntries = [];
  for (const entry of entries) {
    if (!listRecordKeys(entry).some((key) => blockedKeys.has(key))) {
      unblockedEntries.push(entry);
    }
    if (blocksRecord(entry)) blockedKeys.add(entry.recordKey);
  }
  return unblockedEntries;
}

/** Selects the entries to start now. Uploads have their own limit, so they never delay other writes. */
export function selectSendableEntries(entries) {
  const sendingEntries = entries.filter(({ status }) => status === "sending");
  const readyEntries = selectUnblockedEntries(entries).filter(
    ({ status, isBackingOff }) => status === "queued" && !isBackingOff,
  );

  function selectUpToLimit(isInGroup, limit) {
    const freeCount = limit - sendingEntries.filter(isInGroup).length;
    return readyEntries.filter(isInGroup).slice(0, Math.max(0, freeCount));
  }

  return [
    ...selectUpToLimit((entry) => !needsUpload(entry), MAX_CONCURRENT_REQUESTS),
    ...selectUpToLimit(needsUpload, MAX_CONCURRENT_UPLOADS),
  ];
}

/** Selects `entry` and, if it is a create, the entries that cannot be sent without it. */
export function selectEntriesToDiscard(entries, entry) {
  if (!entry.isCreate) return [entry];
  return entries.filter(({ recordKey, waitsFor }) =>
    [recordKey, waitsFor].includes(entry.recordKey),
  );
}

/** @returns {"drop" | "fail" | "waitForNetwork" | "backOff"} */
export function getFailureAction(entry, error, isOnline) {
  const isEdit = entry.method !== "POST" && !entry.isCreate && !entry.file;
  // An edit that races a delete loses.
  if (isEdit && error.status === 404) return "drop";
  if (isRefusal(error) || error.code === STORAGE_FULL_CODE) return "fail";
  if (!isOnline) return "waitForNetwork";
  if (needsUpload(entry) && entry.retryCount >= MAX_UPLOAD_RETRY_COUNT) {
    return "fail";
  }
  return "backOff";
}
