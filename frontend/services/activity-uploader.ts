// SKELETON
export type ActivityUploaders = object;
