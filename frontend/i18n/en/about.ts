// SKELETON
export const about = {} as const;
