import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAP_COLORS } from '../../constants/mapColors';
import { FONTS, SPACING } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useDialog } from '../../hooks/useDialog';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** The credits that Mapbox and OpenStreetMap require on every map. */
export function MapAttribution(): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const { scheme } = useTheme();
  const { chooseOption } = useDialog();
  const links = [
    { label: '© Mapbox', value: 'https://www.mapbox.com/about/maps/' },
    { label: '© OpenStreetMap', value: 'https://www.openstreetmap.org/copyright' },
    { label: t('map.improveMap'), value: 'https://apps.mapbox.com/feedback/' },
  ];

  async function openLink(): Promise<void> {
    const url = await chooseOption({ title: t('map.mapData'), options: links });
    if (url) await system.openUrl(url);
  }

  return (
    <Touchable
      onPress={() => void openLink()}
      hitSlop={SPACING.lg}
      style={[styles.plate, { backgroundColor: `${MAP_COLORS[scheme].land}F2` }]}
    >
      <Text color="textSecondary" allowFontScaling={false} style={styles.text}>
        {links.map(({ label }) => label).join('  ')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plate: { paddingHorizontal: SPACING.xs, borderRadius: SPACING.xs },
  text: { fontFamily: FONTS.regular, fontSize: 9, lineHeight: 14 },
});
