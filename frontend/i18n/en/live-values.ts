// SKELETON
export const liveValues = {} as const;
