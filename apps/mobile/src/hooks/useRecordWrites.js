import { useOutbox } from "#hooks/useOutbox";

/** The outbox writes for titled records under `/${resource}`. `applyRecordWrite` overlays them. */
export function useRecordWrites({ kind, label, resource }) {
  const outbox = useOutbox();

  function buildWrite(method, record, body) {
    return {
      kind,
      label,
      resources: [resource],
      recordKey: record.id,
      text: body?.title ?? record.title,
      isCreate: method === "POST",
      method,
      url: method === "POST" ? `/${resource}` : `/${resource}/${record.id}`,
      body,
    };
  }

  return {
    createRecord: (record, meta) =>
      outbox.submit({ ...buildWrite("POST", record, record), meta }),
    updateRecord: (record, changes) =>
      outbox.submit(buildWrite("PATCH", record, changes)),
    deleteRecord: (record) => outbox.enqueue(buildWrite("DELETE", record)),
  };
}
