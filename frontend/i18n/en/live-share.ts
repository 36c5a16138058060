// SKELETON
export const liveShare = {} as const;
