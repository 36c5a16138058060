// SKELETON
export const sensors = {} as const;
