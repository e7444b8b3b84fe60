import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from '../services/photos/PhotoService';

export function NativeCameraPreview({
  ref,
  facing,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
