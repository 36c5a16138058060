// SKELETON
export const offlinePacks = {} as const;
