export function SearchSheet(_props: { onClose: () => void }): null {
  return null;
}
