import sql from "sql-template-tag";
import { publishToUsers } from "#utils/events";

/** Covers both partners until `premiumUntil`. No production route calls this. */
export async function grantPremium(tx, { coupleId, buyerId, premiumUntil }) {
  await tx.query(sql`
    UPDATE couples SET premium = true, premium_until = ${premiumUntil}, premium_buyer_id = ${buyerId}
    WHERE id = ${coupleId}`);
  const members = await tx.query(
    sql`SELECT id FROM users WHERE couple_id = ${coupleId}`,
  );
  const memberIds = members.map((member) => member.id);
  await publishToUsers(tx, memberIds, { resources: ["me", "today"] });
}
