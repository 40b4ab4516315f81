/** Metro resolves an imported image to its numeric asset ID. */
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
