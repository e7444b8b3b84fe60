// Expo's types make every environment variable `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_MAPBOX_TOKEN?: string;
    CHROMIUM_PATH?: string;
    PREVIEW_URL?: string;
  }
}
