import sql from "sql-template-tag";

export function buildTodayPhotosQuery() {
  return sql`NULL`;
}

export function presentTodayPhotos() {
  return null;
}
