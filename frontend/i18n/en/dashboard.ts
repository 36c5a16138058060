// SKELETON
export const dashboard = {} as const;
