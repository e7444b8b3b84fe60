interface PinDetailSheetProps {
  pinId: string;
  isReadOnly?: boolean;
  onClose: () => void;
}

export function PinDetailSheet(_props: PinDetailSheetProps): null {
  return null;
}
