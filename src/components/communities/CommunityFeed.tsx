import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Pin } from '../../services/api/generated';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { SectionTitle } from '../common/ListGroup';
import { PagedGroup } from '../common/PagedGroup';
import { PinRow } from '../pins/PinRow';

export function CommunityFeed({ pins }: { pins: PagedQuery<Pin> }): ReactElement {
  const { t } = useTranslation();
  const { openPinScreen } = useMapNavigation();
  return (
    <Column gap="sm">
      <SectionTitle>{t('communities.feed')}</SectionTitle>
      <PagedGroup
        list={pins}
        renderItem={(pin) => <PinRow pin={pin} onPress={() => openPinScreen(pin)} />}
        empty={
          <EmptyState
            isCompact
            icon="map-marker-plus"
            title={t('communities.emptyFeedTitle')}
            message={t('communities.emptyFeedMessage')}
          />
        }
      />
    </Column>
  );
}
