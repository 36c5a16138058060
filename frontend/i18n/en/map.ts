// SKELETON
export const map = {} as const;
