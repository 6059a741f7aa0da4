import { BODY_BUILDERS, createRecord } from "../markedContent.js";

export function buildBareRequest() {
  return {};
}

/** A builder for a request that creates a record of `kind`, under a new `parentKind` if given. */
export function defineCreateRequest(kind, parentKind) {
  return async ({ alex }) => ({
    params: parentKind && { id: await createRecord(alex, parentKind) },
    body: await BODY_BUILDERS[kind](alex),
  });
}

/** A builder for a request without a body to a new record of `kind`. */
export function defineRecordRequest(kind, parentKind) {
  return async ({ alex }) => {
    const parentId = parentKind && (await createRecord(alex, parentKind));
    return { params: { id: await createRecord(alex, kind, { parentId }) } };
  };
}

export function defineUpdateRequest(kind, parentKind) {
  return async (couple) => ({
    ...(await defineRecordRequest(kind, parentKind)(couple)),
    body: await BODY_BUILDERS[kind](couple.alex),
  });
}

export function defineRestoreRequest(kind, collectionPath) {
  return async ({ alex }) => {
    const id = await createRecord(alex, kind);
    await alex.delete(`${collectionPath}/${id}`);
    return { params: { id } };
  };
}
