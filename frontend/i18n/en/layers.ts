// SKELETON
export const layers = {} as const;
