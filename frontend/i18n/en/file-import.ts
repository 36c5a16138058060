// SKELETON
export const fileImport = {} as const;
