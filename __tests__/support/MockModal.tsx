import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** React Native's `Modal` with the iOS `onDismiss` event, which the preset's mock never sends. */
export function MockModal({
  visible = true,
  onDismiss,
  ...props
}: ModalProps): ReactElement | null {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') reportDismissal();
  }, [visible]);
  return visible ? <View {...props} /> : null;
}
