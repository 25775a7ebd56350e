const MAX_RESULT_COUNT = 12;
const WHOLE_NAME_WEIGHT_FACTOR = 100;
const HOME_COUNTRY_WEIGHT_FACTOR = 30;

/**
 * Finds the cities with a name that starts with `searchKey`, by decreasing weight. The home country
 * of `userId` is that of their town or, before they have one, that of their time zone.
 */
export function findCitiesByPrefix(client, { searchKey, userId }) {
  return client.queryRows(
    `WITH home AS (
       SELECT coalesce(profile.country_code, (
         SELECT country_code FROM cities
         WHERE is_town AND time_zone = users.time_zone
         ORDER BY population DESC
         LIMIT 1
       )) AS country_code
       FROM users
       JOIN profiles profile ON profile.user_id = users.id
       WHERE users.id = $2
     ), ranked AS (
       SELECT city_id,
              max(weight::bigint
                  * CASE WHEN search_key = $1 THEN $3 ELSE 1 END
                  * CASE WHEN country_code = (SELECT country_code FROM home) THEN $4 ELSE 1 END
              ) AS weight
       FROM city_names
       WHERE search_key LIKE $1 || '%'
       GROUP BY city_id
       ORDER BY weight DESC, city_id
       LIMIT $5
     )
     SELECT city.id, city.name, city.country_code, city.state_code, town.name AS shown_town
     FROM ranked
     JOIN cities city ON city.id = ranked.city_id
     CROSS JOIN LATERAL get_shown_town(city) town
     ORDER BY ranked.weight DESC, city.id`,
    [searchKey, userId, WHOLE_NAME_WEIGHT_FACTOR, HOME_COUNTRY_WEIGHT_FACTOR, MAX_RESULT_COUNT],
  );
}

/** Resolves to the coordinates of `cityId` and the town shown for it, or null for an unknown id. */
export function findCityLocation(client, cityId) {
  return client.queryRow(
    `SELECT city.lat, city.lng, town.name AS city, town.country_code
     FROM cities city
     CROSS JOIN LATERAL get_shown_town(city) town
     WHERE city.id = $1`,
    [cityId],
  );
}

export function findNearestTown(client, { lat, lng }) {
  return client.queryRow(
    'SELECT name AS city, country_code FROM get_nearest_town(convert_to_earth_point($1, $2))',
    [lat, lng],
  );
}
