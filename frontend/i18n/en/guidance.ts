// SKELETON
export const guidance = {} as const;
