export function RadarSheet(_props: { onClose: () => void }): null {
  return null;
}
