// SKELETON
export const recording = {} as const;
