// SKELETON
export const tools = {} as const;
