/** The map of the follower page. */
export interface TileOptions {
  urlTemplate: string;
  /** Plain text. */
  attribution: string;
  maxZoom: number;
}
