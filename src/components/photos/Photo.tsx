import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { usePhotoSource } from '../../hooks/photos/usePhotoSource';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const FADE_MS = 150;

interface PhotoProps {
  /** An API URL or a `LocalPhoto`'s URI. */
  uri: string;
  /** What the viewer opens when `uri` is a thumbnail. */
  fullUri?: string | null;
  /** Pass false for a picture inside another control, or for a cover. */
  opensViewer?: boolean;
  /** Replaces the default frame, a rounded 3:2 rectangle of the parent's width. */
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  uri,
  fullUri,
  opensViewer = true,
  style = styles.defaultFrame,
}: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const source = usePhotoSource(uri);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const frame = [styles.frame, { backgroundColor: colors.fill }, style];
  const content =
    failedUri === uri ? (
      <Icon name="image-off-outline" size={28} color="textSecondary" />
    ) : (
      <Image
        aria-hidden
        source={source}
        recyclingKey={uri}
        transition={FADE_MS}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    );

  if (!opensViewer) return <View style={frame}>{content}</View>;
  return (
    <Touchable
      aria-label={t('photos.view')}
      onPress={() => navigation.navigate('PhotoViewer', { uri: fullUri ?? uri })}
      style={frame}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  defaultFrame: { width: '100%', aspectRatio: 3 / 2, borderRadius: RADII.card },
});
