import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DarkScreen } from '../../components/photos/DarkScreen';
import { ZoomableView } from '../../components/photos/ZoomableView';
import { usePhotoSource } from '../../hooks/photos/usePhotoSource';
import type { ScreenProps } from '../../navigation/routes';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const source = usePhotoSource(route.params.uri);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  return (
    <DarkScreen>
      <ScreenHeader header="floating" />
      {status === 'failed' ? (
        <EmptyState
          icon="image-off-outline"
          hue="gray"
          title={t('common.errorTitle')}
          action={{ label: t('common.retry'), onPress: () => setStatus('loading') }}
        />
      ) : (
        <ZoomableView>
          {status === 'loading' && (
            <ActivityIndicator aria-label={t('common.loading')} style={StyleSheet.absoluteFill} />
          )}
          <Image
            accessible
            accessibilityLabel={t('photos.photo')}
            source={source}
            contentFit="contain"
            allowDownscaling={false}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      )}
    </DarkScreen>
  );
}
