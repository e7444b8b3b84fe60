import { createNativeServices } from './src/native/createNativeServices';
import { registerApp } from './src/registerApp';
import { recordFatalErrors } from './src/services/diagnostics/fatalErrors';
import { buildMapboxUrls } from './src/services/map/mapStyle';

// app.config.ts refuses a production build that lacks either setting.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN ?? '';

const services = createNativeServices({ apiUrl, basemap: buildMapboxUrls(mapboxToken) });
recordFatalErrors(services);
registerApp(services);
