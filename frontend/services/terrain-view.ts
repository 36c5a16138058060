// SKELETON
export type TerrainViewProps = object;
