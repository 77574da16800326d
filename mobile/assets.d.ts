/** Metro resolves each of these imports to an asset reference. */
declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.data' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
