import { File, Paths } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Appearance, Platform, Share } from 'react-native';
import type { SystemService } from '../services/device/SystemService';

export const nativeSystem: SystemService = {
  async shareLink({ title, url }) {
    // Android's share sheet ignores `url`.
    await Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { message: `${title}\n${url}` },
    );
  },
  async shareJsonFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  openSettings,
  async openUrl(url) {
    await openURL(url);
  },
  async openDirections({ lat, lng }) {
    await openURL(
      Platform.OS === 'ios'
        ? `maps://?daddr=${lat},${lng}&dirflg=w`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    );
  },
  setAppearance(appearance) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  },
};
