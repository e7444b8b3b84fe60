import { createNativeServices } from './src/native/createNativeServices';
import { registerApp } from './src/registerApp';
import { buildMapboxUrls } from './src/services/map/mapStyle';

// app.config.ts refuses a production build that lacks either setting.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '';

registerApp(createNativeServices({ apiUrl, basemap: buildMapboxUrls(mapboxToken) }));
