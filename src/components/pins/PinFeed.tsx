import type { ReactElement } from 'react';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Pin } from '../../services/api/generated';
import { Column } from '../common/Layout';
import { SectionTitle } from '../common/ListGroup';
import { PagedGroup } from '../common/PagedGroup';
import { PinRow } from './PinRow';

interface PinFeedProps {
  title: string;
  pins: PagedQuery<Pin>;
  empty: ReactElement;
}

/** The live pins of an area or a community. */
export function PinFeed({ title, pins, empty }: PinFeedProps): ReactElement {
  const { openPinScreen } = useMapNavigation();
  return (
    <Column gap="sm">
      <SectionTitle>{title}</SectionTitle>
      <PagedGroup
        list={pins}
        renderItem={(pin) => <PinRow pin={pin} onPress={() => openPinScreen(pin)} />}
        empty={empty}
      />
    </Column>
  );
}
