/** The first element of query keys that are invalidated together. */
export const CHALLENGES_QUERY_KEY = 'challenges';
export const HEALTH_QUERY_KEY = 'health';
