// SKELETON
export const subscription = {} as const;
