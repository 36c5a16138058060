// SKELETON
export const waypoints = {} as const;
