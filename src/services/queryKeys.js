/**
 * The root react-query key of each resource that more than one feature reads or invalidates.
 * A feature appends its parameters: `[...QUERY_KEYS.profiles, userId]`.
 */
export const QUERY_KEYS = {
  account: ['account'],
  blocks: ['blocks'],
  cities: ['cities'],
  discovery: ['discovery'],
  likes: ['likes'],
  profiles: ['profiles'],
};
