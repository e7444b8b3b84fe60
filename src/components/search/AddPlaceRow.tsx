import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SIZES } from '../../constants/theme';
import { useOpenAddPlace } from '../../hooks/places/useOpenAddPlace';
import { IconDisc } from '../common/IconDisc';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function AddPlaceRow({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconDisc icon="plus" hue="blue" size={SIZES.pin} isSquare />}
        title={t('search.addPlace')}
        subtitle={t('search.addPlaceHint')}
        onPress={useOpenAddPlace(name)}
      />
    </ListGroup>
  );
}
