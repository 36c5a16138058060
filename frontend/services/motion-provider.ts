// SKELETON
export type MotionProvider = object;
