// SKELETON
export type FilePicker = object;
