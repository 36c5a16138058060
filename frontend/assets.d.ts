/** Metro resolves an imported asset to its id. */
declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
