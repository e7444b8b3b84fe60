import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDistanceM } from '../../hooks/location/usePosition';
import { COUNTDOWN_INTERVAL_MS } from '../../hooks/pins/usePin';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { isScheduled } from '../../models/pin';
import type { Pin } from '../../services/api/generated';
import { StatRow } from '../common/StatRow';

/** The only part of Pin detail that renders on each tick of the countdown. */
export function PinStats({ pin }: { pin: Pin }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatDistance, formatNumber } = useFormatter();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const distanceM = useDistanceM(pin);

  function buildCountdown(): { value: string; label: string } {
    const remainingMs = Date.parse(pin.expiresAt) - now;
    if (remainingMs <= 0)
      return { value: formatDuration(Math.max(1, -remainingMs)), label: t('pins.sinceExpiry') };
    if (pin.eventAt && isScheduled(pin, now))
      return { value: formatDuration(Date.parse(pin.eventAt) - now), label: t('pins.untilStart') };
    return { value: formatDuration(remainingMs), label: t('pins.untilExpiry') };
  }

  const stats = [
    buildCountdown(),
    {
      value: formatNumber(pin.confirmCount),
      label: t('pins.confirmCount', { count: pin.confirmCount }),
    },
  ];
  if (distanceM !== null)
    stats.push({ value: formatDistance(distanceM), label: t('pins.fromYou') });
  return <StatRow stats={stats} />;
}
