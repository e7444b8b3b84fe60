import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Layout';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DarkScreen } from '../../components/photos/DarkScreen';
import { ShutterButton } from '../../components/photos/ShutterButton';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreApi } from '../../hooks/useAppStore';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { ScreenProps } from '../../navigation/routes';
import type { CameraHandle, CameraPreviewProps } from '../../services/photos/PhotoService';
import { cameraStore } from '../../stores/cameraStore';

/** Opened by `usePhotoPicker`, which has obtained the permission. */
export function CameraScreen({ navigation }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const { CameraPreview } = useRuntime().services.photos;
  const store = useStoreApi(cameraStore);
  const bottomInset = useBottomInset();
  const cameraRef = useRef<CameraHandle>(null);
  const pictureUri = useRef<string | null>(null);
  const [facing, setFacing] = useState<CameraPreviewProps['facing']>('back');
  const [status, setStatus] = useState<'busy' | 'ready' | 'failed'>('busy');

  // The caller is answered on unmount, so that every way of leaving the screen settles its promise.
  useEffect(() => () => store.getState().resolvePicture?.(pictureUri.current), [store]);

  async function takePicture(): Promise<void> {
    setStatus('busy');
    try {
      pictureUri.current = (await cameraRef.current?.takePicture()) ?? null;
      if (navigation.isFocused()) navigation.goBack();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <DarkScreen>
      <ScreenHeader header="close" title={t('photos.camera')} />
      <View style={styles.viewfinder}>
        {status === 'failed' ? (
          <EmptyState
            icon="camera-off"
            hue="gray"
            title={t('photos.cameraFailedTitle')}
            message={t('photos.cameraFailedMessage')}
            action={{ label: t('common.retry'), onPress: () => setStatus('busy') }}
          />
        ) : (
          <CameraPreview
            ref={cameraRef}
            facing={facing}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
        )}
      </View>
      <Row justify="space-between" style={[styles.controls, { marginBottom: bottomInset }]}>
        <View style={styles.spacer} />
        <ShutterButton isDisabled={status !== 'ready'} onPress={() => void takePicture()} />
        <IconButton
          icon="camera-flip-outline"
          label={t('photos.switchCamera')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </Row>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', borderRadius: RADII.sheet },
  controls: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.xl },
  spacer: { width: SIZES.touchTarget },
});
