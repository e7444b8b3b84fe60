import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const PHONE_ITEMS = [
  { key: 'privateZones', icon: 'shield-home' },
  { key: 'drafts', icon: 'file-document-edit' },
  { key: 'preferences', icon: 'tune' },
  { key: 'offlineCopies', icon: 'cloud-off-outline' },
] as const;

export function PhoneData(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('myData.phone.title')} footer={t('myData.phone.footer')}>
      {PHONE_ITEMS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          hue="green"
          title={t(`myData.phone.${key}.title`)}
          subtitle={t(`myData.phone.${key}.detail`)}
        />
      ))}
    </ListGroup>
  );
}
