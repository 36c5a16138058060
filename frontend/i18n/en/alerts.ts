// SKELETON
export const alerts = {} as const;
