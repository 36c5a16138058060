// SKELETON
export const activities = {} as const;
