import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig } from '../../hooks/useConfig';
import type { Follow } from '../../services/api/generated';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';

/** Whether the roads of an area are clear, and how many pins it holds. */
export function AreaStatus({ follow }: { follow: Follow }): ReactElement {
  const { t } = useTranslation();
  const config = useConfig();
  const { categories, hazardCount, pinCount } = follow;
  // `hazardCount` covers only the followed categories, so zero says nothing about the others.
  const followsAllHazards =
    categories.length === 0 ||
    config.hazardCategories.every((category) => categories.includes(category));
  const { maxPinCount } = config.follow;
  const hazardKey = hazardCount >= maxPinCount ? 'follows.manyHazards' : 'follows.hazardCount';
  const pinKey = pinCount >= maxPinCount ? 'follows.manyPins' : 'follows.pinCount';
  return (
    <Row gap="xs" isWrapping>
      {hazardCount > 0 && (
        <Tag icon="alert" hue="orange" label={t(hazardKey, { count: hazardCount })} />
      )}
      {hazardCount === 0 && followsAllHazards && (
        <Tag icon="check" hue="green" label={t('follows.noHazards')} />
      )}
      {pinCount > hazardCount && <Tag icon="map-marker" label={t(pinKey, { count: pinCount })} />}
    </Row>
  );
}
