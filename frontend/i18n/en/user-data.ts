// SKELETON
export const userData = {} as const;
