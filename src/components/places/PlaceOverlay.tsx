export function PlaceOverlay(): null {
  return null;
}
