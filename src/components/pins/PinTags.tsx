import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_STYLES } from '../../constants/categories';
import { usePinPhase } from '../../hooks/pins/usePin';
import type { Pin } from '../../services/api/generated';
import { Row } from '../common/Layout';
import { Tag } from '../common/Tag';

export function PinTags({ pin }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();
  const phase = usePinPhase(pin);
  return (
    <Row isWrapping gap="xs">
      <Tag label={t(`categories.${pin.category}`)} {...CATEGORY_STYLES[pin.category]} />
      {phase !== 'live' && <Tag label={t(`pins.phases.${phase}`)} />}
      {phase === 'live' && pin.isProbablyCleared && (
        <Tag label={t('map.probablyCleared')} icon="weather-sunny" hue="green" />
      )}
    </Row>
  );
}
