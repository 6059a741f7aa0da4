import { ME_QUERY_KEY } from "#utils/coupleCache";

/** Scopes `key` to a couple, so that a new partner's forms start empty. */
export function buildDraftKey(coupleId, key) {
  return `${coupleId}:${key}`;
}

function getDraftCoupleId(draftKey) {
  return draftKey.split(":")[0];
}

// A manual update, such as `markUnpaired`, has outdated `formerCouples`.
function isMeResponse({ query, action }) {
  return (
    query.queryKey[0] === ME_QUERY_KEY[0] &&
    action?.type === "success" &&
    !action.manual
  );
}

function listCoupleIds({ coupleId, formerCouples }) {
  return [coupleId, ...formerCouples.map(({ id }) => id)];
}

/** Removes the drafts of couples that the server has purged. Returns the unsubscribe function. */
export function removeDraftsOnPurge(queryClient, drafts) {
  let previousMe = null;
  return queryClient.getQueryCache().subscribe((event) => {
    if (!isMeResponse(event)) return;
    const me = event.query.state.data;
    // Two responses must agree, because one that races a renewed pairing can omit the couple.
    if (previousMe) {
      const coupleIds = [previousMe, me].flatMap(listCoupleIds);
      drafts
        .listKeys()
        .filter((key) => !coupleIds.includes(getDraftCoupleId(key)))
        .forEach((key) => drafts.removeValue(key));
    }
    previousMe = me;
  });
}
