// SKELETON
export const routeSearch = {} as const;
