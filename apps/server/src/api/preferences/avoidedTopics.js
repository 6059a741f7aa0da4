import sql from "sql-template-tag";

/** The union of both partners' avoided topics. It must never be sent to either of them. */
export async function getAvoidedTopics(db, viewer) {
  const rows = await db.query(
    sql`SELECT topics FROM avoided_topics WHERE couple_id = ${viewer.couple.id}`,
  );
  return [...new Set(rows.flatMap((row) => viewer.sealer.unseal(row.topics)))];
}

export async function getOwnAvoidedTopics(db, viewer) {
  const row = await db.queryRow(sql`
    SELECT topics FROM avoided_topics
    WHERE couple_id = ${viewer.couple.id} AND user_id = ${viewer.user.id}`);
  return row ? viewer.sealer.unseal(row.topics) : [];
}

export async function saveOwnAvoidedTopics(tx, viewer, topics) {
  await tx.query(sql`
    INSERT INTO avoided_topics (couple_id, user_id, topics, written_at)
    VALUES (${viewer.couple.id}, ${viewer.user.id},
      ${viewer.sealer.seal([...new Set(topics)])}, ${viewer.writtenAt})
    ON CONFLICT (couple_id, user_id) DO UPDATE
    SET topics = excluded.topics, written_at = excluded.written_at
    WHERE avoided_topics.written_at <= excluded.written_at`);
}
