// SKELETON
export const location = {} as const;
