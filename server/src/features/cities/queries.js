const MAX_RESULT_COUNT = 12;
const WHOLE_NAME_WEIGHT_FACTOR = 100;
const HOME_COUNTRY_WEIGHT_FACTOR = 30;
// A named region outranks a far larger namesake in the home country, as in "Paris, Texas". It does
// not filter, because the number of "Marseille 11" is no department.
const REGION_WEIGHT_FACTOR = 10_000;

/**
 * Finds the cities of the first of `interpretations` that has any, by decreasing weight and named in
 * the language of `userId`. A member's home country is that of their town or, before they have one,
 * that of their time zone.
 */
export function findCities(client, { interpretations, userId }) {
  return client.queryRows(
    {
      name: 'findCities',
      text: `
        WITH viewer AS MATERIALIZED (
          SELECT users.locale, coalesce(profile.country_code, (
            SELECT country_code FROM cities
            WHERE is_town AND time_zone = users.time_zone
            ORDER BY population DESC
            LIMIT 1
          )) AS country_code
          FROM users
          JOIN profiles profile ON profile.user_id = users.id
          WHERE users.id = $2
        ), first_match AS (
          SELECT matches.city_ids
          FROM ROWS FROM (
            json_to_recordset($1)
              AS ("searchKey" text, "isPrefix" boolean, "countryCodes" text[], "regionCodes" text[])
          ) WITH ORDINALITY query (name_key, is_prefix, country_codes, region_codes, sort_index)
          CROSS JOIN LATERAL (
            SELECT array_agg(city_id ORDER BY weight DESC, city_id) AS city_ids
            FROM (
              SELECT city_id,
                     max(weight::bigint
                         * CASE WHEN search_key = name_key THEN $3 ELSE 1 END
                         * CASE WHEN country_code = (SELECT country_code FROM viewer) THEN $4 ELSE 1 END
                         * CASE WHEN region_code = ANY (region_codes) THEN $5 ELSE 1 END
                     ) AS weight
              FROM city_names
              -- U+10FFFF sorts after every other character.
              WHERE search_key BETWEEN name_key
                      AND name_key || CASE WHEN is_prefix THEN U&'\\+10FFFF' ELSE '' END
                AND (cardinality(country_codes) = 0
                     OR country_code = ANY (country_codes)
                     OR region_code = ANY (region_codes))
              GROUP BY city_id
              ORDER BY weight DESC, city_id
              LIMIT ${MAX_RESULT_COUNT}
            ) ranked
          ) matches
          WHERE matches.city_ids IS NOT NULL
          ORDER BY query.sort_index
          LIMIT 1
        )
        SELECT city.id, translate_city_name(city.name, city.country_code, viewer.locale) AS name,
               city.country_code, city.state_code,
               translate_city_name(town.name, town.country_code, viewer.locale) AS shown_town
        FROM unnest((SELECT city_ids FROM first_match)) WITH ORDINALITY result (city_id, sort_index)
        JOIN cities city ON city.id = result.city_id
        CROSS JOIN LATERAL get_shown_town(city) town
        CROSS JOIN viewer
        ORDER BY result.sort_index`,
    },
    [
      JSON.stringify(interpretations),
      userId,
      WHOLE_NAME_WEIGHT_FACTOR,
      HOME_COUNTRY_WEIGHT_FACTOR,
      REGION_WEIGHT_FACTOR,
    ],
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

/** Resolves to the towns around a position, nearest first. */
export function findNearbyTowns(client, { lat, lng }) {
  return client.queryRows(
    `SELECT name, country_code, lat, lng
     FROM get_nearby_towns(convert_to_earth_point($1, $2), 200)
     ORDER BY edge_distance_km`,
    [lat, lng],
  );
}
