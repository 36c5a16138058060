// SKELETON
export const uploads = {} as const;
