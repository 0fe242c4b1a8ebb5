/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.wasm' {
  const asset: string;
  export default asset;
}
