// SKELETON
export type AlertPlayer = object;
