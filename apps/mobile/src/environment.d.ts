// The build settings.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_RAYGUN_API_KEY?: string;
    APPLICATION_ID?: string;
  }
}

declare module '*.png' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
