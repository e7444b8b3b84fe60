import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootRoutes } from '../../navigation/routes';
import { ListRow } from '../common/ListRow';

export function LegalRow({ document }: RootRoutes['Legal']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={document === 'privacy' ? 'shield-lock' : 'file-document'}
      hue={document === 'privacy' ? 'blue' : 'brown'}
      title={t(`settings.legal.${document}`)}
      onPress={() => navigation.navigate('Legal', { document })}
    />
  );
}
