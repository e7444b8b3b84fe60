// Metro turns an imported asset into a handle for `Image`, expo-asset and expo-font.
declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
