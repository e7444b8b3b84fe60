export function DraftOverlay(): null {
  return null;
}
