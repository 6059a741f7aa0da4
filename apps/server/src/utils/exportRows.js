import { getFieldAuthorId } from "#utils/fieldVersions";

/**
 * Presents `rows` for an export. With `ownOnly`, each record keeps the fields that the viewer wrote,
 * and is left out when there are none. A presented field must have its column's name.
 */
export function presentExportRows(viewer, rows, presentRow, { ownOnly }) {
  if (!ownOnly) return rows.map(presentRow);
  return rows.flatMap((row) => {
    const ownFields = Object.entries(presentRow(row)).filter(
      ([field]) => getFieldAuthorId(row, field) === viewer.user.id,
    );
    if (ownFields.length === 0) return [];
    return { id: row.id, ...Object.fromEntries(ownFields) };
  });
}
