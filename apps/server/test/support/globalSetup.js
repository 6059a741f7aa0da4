import { createTemplateDatabase } from "@twomorrow/test/database";
import sql from "sql-template-tag";
import { migrateDatabase } from "../../src/prepareDatabase.js";

// One town stops the import of the rest, whose 80 MB every test file would otherwise copy.
export default function createSmallTemplateDatabase() {
  return createTemplateDatabase(async (services) => {
    await migrateDatabase(services);
    await services.db.query(sql`
      INSERT INTO places (id, lat, lng, name, country_code, region_code)
      VALUES (3176959, 43.77925, 11.24626, 'Florence', 'IT', '16')`);
  });
}
