import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceSummary } from '../../services/api/generated';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { PlaceRow } from '../places/PlaceRow';

const COLLAPSED_PLACE_COUNT = 4;

interface PlaceResultsProps {
  places: PlaceSummary[];
  /** Starts with the best few places, so that the results below them stay in view. */
  isCollapsible: boolean;
}

export function PlaceResults({ places, isCollapsible }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownPlaces =
    isCollapsible && !isExpanded ? places.slice(0, COLLAPSED_PLACE_COUNT) : places;
  return (
    <Column>
      <ListGroup title={t('search.places')}>
        {shownPlaces.map((place) => (
          <PlaceRow key={place.id} place={place} />
        ))}
      </ListGroup>
      {shownPlaces.length < places.length && (
        <Button
          variant="plain"
          isCompact
          label={t('common.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}
