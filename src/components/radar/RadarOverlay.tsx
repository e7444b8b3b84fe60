export function RadarOverlay(): null {
  return null;
}
