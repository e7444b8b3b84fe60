import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { FONT_LICENSES, PACKAGE_LICENSES } from '../../constants/licenses.gen';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ScreenProps } from '../../navigation/routes';

const MAP_CREDITS = [
  { name: '© Mapbox', url: 'https://www.mapbox.com/about/maps' },
  { name: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];

const LICENSE_GROUPS = [
  { key: 'fonts', licenses: FONT_LICENSES },
  { key: 'software', licenses: PACKAGE_LICENSES },
] as const;

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  return (
    <Screen title={t('settings.licenses.title')}>
      <ListGroup title={t('settings.licenses.map')}>
        {MAP_CREDITS.map(({ name, url }) => (
          <ListRow
            key={name}
            title={name}
            trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
            onPress={() => void system.openUrl(url)}
          />
        ))}
      </ListGroup>
      {LICENSE_GROUPS.map(({ key, licenses }) => (
        <ListGroup key={key} title={t(`settings.licenses.${key}`)}>
          {licenses.map((entry) => (
            <ListRow
              key={entry.name}
              title={entry.name}
              subtitle={entry.license}
              onPress={() => navigation.navigate('LicenseText', entry)}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
