function listColumns(rows, keys) {
  return keys.map(key => rows.map(row => row[key]));
}

/** Blocks other importers until the transaction ends. Readers are not blocked. */
export async function lockCities(transaction) {
  await transaction.executeStatement('LOCK TABLE cities IN EXCLUSIVE MODE');
}

export async function hasCities(client) {
  return (await client.queryRow('SELECT FROM cities LIMIT 1')) !== null;
}

export function findCityTranslations(client) {
  return client.queryRows(
    `SELECT country_code, name, ARRAY[french_name, english_name] AS translated_names
     FROM city_translations`,
  );
}

export async function insertCities(client, cities) {
  await client.executeStatement(
    `INSERT INTO cities (id, name, country_code, state_code, time_zone, lat, lng, population)
     SELECT *
     FROM unnest($1::integer[], $2::text[], $3::text[], $4::text[], $5::text[],
                 $6::double precision[], $7::double precision[], $8::integer[])`,
    listColumns(cities, [
      'id',
      'name',
      'countryCode',
      'stateCode',
      'timeZone',
      'lat',
      'lng',
      'population',
    ]),
  );
}

export async function insertCityNames(client, cityNames) {
  await client.executeStatement(
    `INSERT INTO city_names (search_key, city_id, country_code, region_code, weight)
     SELECT * FROM unnest($1::text[], $2::integer[], $3::text[], $4::text[], $5::integer[])`,
    listColumns(cityNames, ['searchKey', 'cityId', 'countryCode', 'regionCode', 'weight']),
  );
}

/** Builds the statistics and the visibility map that index-only scans need. */
export async function vacuumCities(database) {
  await database.executeStatement('VACUUM ANALYZE cities, city_names');
}
