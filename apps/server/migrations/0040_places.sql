-- Up Migration

-- GeoNames towns. src/api/places/importPlaces.js fills and then indexes both tables.
CREATE TABLE places (
  id integer NOT NULL,
  lat real NOT NULL,
  lng real NOT NULL,
  name text NOT NULL,
  country_code text NOT NULL,
  region_code text NOT NULL
);

-- One row per distinct spelling of a town. weight is the population, divided by 100 for an
-- alternate name, and magnitude is the digit count of weight.
CREATE TABLE place_names (
  place_id integer NOT NULL,
  weight integer NOT NULL,
  magnitude smallint NOT NULL,
  is_primary boolean NOT NULL,
  search_key text COLLATE "C" NOT NULL
);
