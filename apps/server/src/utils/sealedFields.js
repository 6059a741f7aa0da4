/** The columns of type `sealed` in each table that is written through records.js. */
export const SEALED_FIELDS = {
  capsules: ["body"],
  deposits: ["note"],
  events: ["title", "note"],
  expenses: ["name"],
  goals: ["title"],
  memories: ["title", "text", "place"],
  memory_attachments: [],
  own_questions: ["text"],
  todos: ["text"],
  trips: ["title", "stops"],
  wishes: ["title", "note", "url"],
};

function mapSealedFields(table, columns, mapValue) {
  const entries = SEALED_FIELDS[table].map((field) => [
    field,
    mapValue(columns[field]),
  ]);
  return { ...columns, ...Object.fromEntries(entries) };
}

/** An empty text is stored as NULL, so that it counts as nobody's content. */
export function sealFields({ sealer }, table, columns) {
  return mapSealedFields(table, columns, (value) =>
    value === "" ? null : sealer.seal(value),
  );
}

export function unsealFields({ sealer }, table, row) {
  return mapSealedFields(table, row, (value) => sealer.unseal(value));
}
