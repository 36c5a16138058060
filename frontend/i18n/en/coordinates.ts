// SKELETON
export const coordinates = {} as const;
