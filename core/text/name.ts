/** The limit for the name of an activity, route, waypoint, pack or map source, in UTF-16 code units. */
export const MAX_NAME_LENGTH = 200;
