CREATE EXTENSION IF NOT EXISTS cube;

-- A position in kilometres from the centre of the Earth. Distances between these points have no
-- discontinuity at the poles or the antimeridian.
CREATE FUNCTION convert_to_earth_point(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE
RETURN cube(ARRAY[
  6371 * cosd(lat) * cosd(lng),
  6371 * cosd(lat) * sind(lng),
  6371 * sind(lat)
]);

-- GeoNames' populated places, filled by importCities.
CREATE TABLE cities (
  id integer PRIMARY KEY,
  name text NOT NULL,
  country_code text NOT NULL,
  -- Set in the United States only, where many towns share a name.
  state_code text,
  time_zone text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  population integer NOT NULL,
  -- Other members are only ever shown the name of a town.
  is_town boolean GENERATED ALWAYS AS (population >= 20000) STORED
);

CREATE INDEX cities_town_point ON cities USING gist (convert_to_earth_point(lat, lng))
  WHERE is_town;
CREATE INDEX cities_town_time_zone ON cities (time_zone, population) WHERE is_town;

-- One row for each spelling of a city. The index covers the search, so it repeats country_code.
CREATE TABLE city_names (
  search_key text COLLATE "C" NOT NULL,
  city_id integer NOT NULL,
  country_code text NOT NULL,
  weight integer NOT NULL
);

CREATE INDEX city_names_search_key ON city_names (search_key)
  INCLUDE (city_id, country_code, weight);

-- Distance is measured to the edge of a town, modelled as a disc of 20,000 people per square
-- kilometre. Measured to the centre, northern Paris would be in Saint-Ouen.
CREATE FUNCTION get_nearest_town(origin cube) RETURNS TABLE (name text, country_code text)
LANGUAGE sql STABLE AS $$
  SELECT name, country_code
  FROM (
    SELECT name, country_code, population, convert_to_earth_point(lat, lng) <-> origin AS distance_km
    FROM cities
    WHERE is_town
    ORDER BY distance_km
    LIMIT 24
  ) nearby_towns
  ORDER BY distance_km - sqrt(population / (20000 * pi()))
  LIMIT 1
$$;

-- The town shown to others for a member who chose `city`.
CREATE FUNCTION get_shown_town(city cities) RETURNS TABLE (name text, country_code text)
LANGUAGE sql STABLE AS $$
  SELECT city.name, city.country_code WHERE city.is_town
  UNION ALL
  SELECT * FROM get_nearest_town(convert_to_earth_point(city.lat, city.lng)) WHERE NOT city.is_town
$$;
