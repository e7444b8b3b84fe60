import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppStore, useStoreApi } from '../../hooks/useAppStore';
import { useCity } from '../../hooks/useConfig';
import { useLocale } from '../../hooks/useFormatter';
import { getCityName } from '../../services/settings/getCityName';
import { preferencesStore } from '../../stores/preferencesStore';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { LanguageControl } from './LanguageControl';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferences = useStoreApi(preferencesStore);
  const appearance = useAppStore(preferencesStore, (state) => state.appearance);
  const cityName = getCityName(useCity(), useLocale());
  return (
    <ListGroup>
      <View>
        <ListRow icon="translate" hue="blue" title={t('settings.language')} />
        <View style={styles.control}>
          <LanguageControl />
        </View>
      </View>
      <View>
        <ListRow icon="theme-light-dark" hue="purple" title={t('settings.appearance')} />
        <View style={styles.control}>
          <SegmentedControl
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearances.${value}`),
            }))}
            value={appearance}
            onChange={(value) => preferences.setState({ appearance: value })}
          />
        </View>
      </View>
      <ListRow
        icon="city-variant"
        hue="orange"
        title={t('settings.city')}
        subtitle={cityName}
        onPress={() => navigation.navigate('City')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
