// SKELETON
export const compass = {} as const;
