import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Pin } from '../../services/api/generated';
import { IconDisc } from '../common/IconDisc';
import { Column } from '../common/Layout';
import { ListGroup, SectionTitle } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { PagedGroup } from '../common/PagedGroup';
import { PinRow } from '../pins/PinRow';

export function PlacePins({ pins }: { pins: PagedQuery<Pin> }): ReactElement {
  const { t } = useTranslation();
  const { openPinScreen } = useMapNavigation();
  const radius = useFormatter().formatDistance(useConfig().place.pinRadiusM);
  return (
    <Column gap="sm">
      <SectionTitle>{t('places.pins.title')}</SectionTitle>
      <PagedGroup
        list={pins}
        renderItem={(pin) => <PinRow pin={pin} onPress={() => openPinScreen(pin)} />}
        empty={
          <ListGroup>
            <ListRow
              leading={<IconDisc icon="map-marker-radius" hue="gray" />}
              title={t('places.pins.emptyTitle')}
              subtitle={t('places.pins.emptyMessage', { radius })}
            />
          </ListGroup>
        }
      />
    </Column>
  );
}
