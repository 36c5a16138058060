// SKELETON
export const routes = {} as const;
