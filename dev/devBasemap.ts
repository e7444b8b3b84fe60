import { buildMapboxUrls, type BasemapUrls } from '../src/services/map/mapStyle';

/** Mapbox when a token is set, or else the dev server's stand-in for it. */
export function getDevBasemap(apiUrl: string): BasemapUrls {
  const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  if (mapboxToken) return buildMapboxUrls(mapboxToken);
  return {
    tileUrl: `${apiUrl}/dev/basemap/tiles/{z}/{x}/{y}.mvt`,
    glyphUrl: `${apiUrl}/dev/basemap/fonts/{fontstack}/{range}.pbf`,
  };
}
