export function SurpriseSheet(_props: { onClose: () => void }): null {
  return null;
}
