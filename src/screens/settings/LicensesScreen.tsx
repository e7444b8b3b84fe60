import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { PACKAGE_LICENSES } from '../../constants/licenses.gen';
import { useRuntime } from '../../contexts/RuntimeContext';

const ASSET_CREDITS = [
  { name: '© OpenStreetMap', license: 'ODbL', url: 'https://www.openstreetmap.org/copyright' },
  { name: '© Mapbox', license: undefined, url: 'https://www.mapbox.com/about/maps' },
  { name: 'Be Vietnam Pro', license: 'OFL-1.1', url: 'https://openfontlicense.org' },
  {
    name: 'Material Design Icons',
    license: 'Apache-2.0',
    url: 'https://pictogrammers.com/docs/general/license/',
  },
];

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  return (
    <Screen title={t('settings.licenses.title')}>
      <ListGroup title={t('settings.licenses.assets')}>
        {ASSET_CREDITS.map(({ name, license, url }) => (
          <ListRow
            key={name}
            title={name}
            value={license}
            onPress={() => void system.openUrl(url)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.licenses.software')}>
        {PACKAGE_LICENSES.map(({ name, license, copyright }) => (
          <ListRow
            key={name}
            title={name}
            subtitle={copyright}
            value={license}
            onPress={() => void system.openUrl(`https://www.npmjs.com/package/${name}`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
