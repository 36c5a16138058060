// SKELETON
export function useIncomingFileNavigation(): void {}
