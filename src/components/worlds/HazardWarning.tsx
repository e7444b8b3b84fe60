import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_STYLES } from '../../constants/categories';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { useNow } from '../../hooks/useNow';
import type { Checkpoint } from '../../services/api/generated';
import { listHazardsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { Notice } from '../common/Notice';

const REFETCH_INTERVAL_MS = 60_000;

/** Warns of a live flood, jam or alert close to `checkpoint`. Pressing it opens the pin. */
export function HazardWarning({
  checkpoint: { lat, lng, order },
}: {
  checkpoint: Checkpoint;
}): ReactElement | null {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { openPinScreen } = useMapNavigation();
  const now = useNow();
  const { data: hazards } = useQuery({
    ...listHazardsOptions({ client, query: { lat, lng } }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  const pin = hazards?.items.find(({ expiresAt }) => Date.parse(expiresAt) > now);
  if (!pin) return null;
  return (
    <Notice
      tone="warning"
      icon={CATEGORY_STYLES[pin.category].icon}
      title={t('worlds.hazardTitle', { category: t(`categories.${pin.category}`), order })}
      message={pin.title}
      onPress={() => openPinScreen(pin)}
    />
  );
}
