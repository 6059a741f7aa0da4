import sql, { join, raw } from "sql-template-tag";
import { buildColumnName } from "#utils/records";

// Tables whose rows both partners can write to. Children come before their parents.
const SHARED_TABLES = [
  { table: "todos", fields: ["text"] },
  { table: "wishes", fields: [] },
  { table: "trips", fields: ["title", "stops"] },
  { table: "events", fields: ["title", "note"] },
  { table: "deposits", fields: ["note"] },
  { table: "goals", fields: ["title"], children: { deposits: "goal_id" } },
  { table: "expenses", fields: ["name"] },
  {
    table: "memories",
    fields: ["title", "text", "place", "voiceKey"],
    children: {
      memory_attachments: "memory_id",
      expenses: "memory_id",
      replaced_texts: "memory_id",
    },
  },
];

async function eraseFields(tx, { table, fields }, { coupleId, userId }) {
  const erasedFields = fields.map(
    (field) => sql`${buildColumnName(field)} = CASE
      WHEN coalesce((field_versions -> ${field}::text ->> 'authorId')::uuid, author_id) <> ${userId}
      THEN ${buildColumnName(field)} END`,
  );
  const remainingVersions = sql`field_versions = (
    SELECT coalesce(jsonb_object_agg(key, value), '{}') FROM jsonb_each(field_versions)
    WHERE ${userId} NOT IN (value ->> 'userId', value ->> 'authorId'))`;
  await tx.query(sql`
    UPDATE ${raw(table)} SET ${join([...erasedFields, remainingVersions])}
    WHERE couple_id = ${coupleId}`);
}

/** Gives the partner each of the user's rows that still holds something of the partner's. */
async function transferRows(
  tx,
  { table, fields, children = {} },
  { coupleId, userId, partnerId },
) {
  const conditions = [
    ...fields.map((field) => sql`${buildColumnName(field)} IS NOT NULL`),
    ...Object.entries(children).map(
      ([childTable, parentColumn]) => sql`EXISTS (
        SELECT FROM ${raw(childTable)} child
        WHERE child.${raw(parentColumn)} = parent.id AND child.author_id = ${partnerId})`,
    ),
  ];
  if (conditions.length === 0) return;
  await tx.query(sql`
    UPDATE ${raw(table)} parent SET author_id = ${partnerId}
    WHERE couple_id = ${coupleId} AND author_id = ${userId} AND (${join(conditions, " OR ")})`);
}

/**
 * Prepares the cascading delete of `userId`, which works on whole rows: it would keep what the
 * user wrote in the partner's rows, and delete what the partner wrote in the user's.
 */
export async function eraseFromSharedRecords(tx, userId) {
  const memberships = await tx.query(sql`
    SELECT couple_id, own.user_id, other.user_id AS partner_id
    FROM couple_members own JOIN couple_members other USING (couple_id)
    WHERE own.user_id = ${userId} AND other.user_id <> ${userId}`);
  for (const membership of memberships) {
    for (const sharedTable of SHARED_TABLES) {
      await eraseFields(tx, sharedTable, membership);
      await transferRows(tx, sharedTable, membership);
    }
  }
}
