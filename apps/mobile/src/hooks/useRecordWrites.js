import { useOutbox } from "#hooks/useOutbox";

/** The outbox writes for the records under `url`. `applyRecordWrite` overlays them. */
export function useRecordWrites({
  kind,
  label,
  resource,
  url = `/${resource}`,
}) {
  const outbox = useOutbox();

  function buildWrite(method, record, body, meta) {
    const { title, text, note } = { ...record, ...body };
    return {
      kind,
      label,
      resources: [resource],
      recordKey: record.id,
      text: [title, text, note].filter(Boolean).join("\n"),
      isCreate: method === "POST",
      method,
      url: method === "POST" ? url : `${url}/${record.id}`,
      body,
      meta,
    };
  }

  return {
    createRecord: (record, meta) =>
      outbox.submit(buildWrite("POST", record, record, meta)),
    updateRecord: (record, changes, meta) =>
      outbox.submit(buildWrite("PATCH", record, changes, meta)),
    deleteRecord: (record) => outbox.enqueue(buildWrite("DELETE", record)),
  };
}
