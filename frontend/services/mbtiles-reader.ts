// SKELETON
export type MbtilesReader = object;
