export function useDraftCount(): number {
  return 0;
}
