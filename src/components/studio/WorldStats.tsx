import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { EditorWorld } from '../../services/api/generated';
import { Notice } from '../common/Notice';
import { StatRow } from '../common/StatRow';

/** How a World is doing with players. A draft that nobody has played has nothing to show. */
export function WorldStats({ world }: { world: EditorWorld }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (world.status === 'draft' && world.playerCount === 0) return null;
  const stats = [
    { value: formatNumber(world.playerCount), label: t('studio.stats.started') },
    { value: formatNumber(world.completedCount), label: t('studio.stats.finished') },
  ];
  if (world.checkpoints.some(({ reward }) => reward !== null)) {
    const count = world.rewardsLeft;
    stats.push({ value: formatNumber(count), label: t('studio.stats.rewardsLeft', { count }) });
  }
  return (
    <>
      {world.status === 'hidden' && (
        <Notice
          tone="danger"
          icon="eye-off-outline"
          title={t('worlds.hiddenTitle')}
          message={t('studio.hiddenMessage')}
        />
      )}
      <StatRow stats={stats} />
    </>
  );
}
