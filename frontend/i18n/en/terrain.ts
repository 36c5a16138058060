// SKELETON
export const terrain = {} as const;
