import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEraseExploredCells } from '../../hooks/exploration/useEraseExploredCells';
import { useExplorationSummary } from '../../hooks/exploration/useExploration';
import { useFormatter } from '../../hooks/useFormatter';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { StatRow } from '../common/StatRow';
import { AchievementGrid } from './AchievementGrid';
import { ExplorationNotice } from './ExplorationNotice';

export function ExplorationSummary(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const eraseCells = useEraseExploredCells();
  const query = useExplorationSummary();
  return (
    <QueryView
      query={query}
      isCompact
      skeleton={
        <Skeleton>
          <SkeletonBlock height={64} />
          <SkeletonBlock height={146} />
        </Skeleton>
      }
    >
      {({ cellCount, exploredKm2, pinCount, completedWorldCount, achievements }) => (
        <>
          <ExplorationNotice cellCount={cellCount} />
          <StatRow
            stats={[
              {
                value: `${formatNumber(exploredKm2, exploredKm2 < 1 ? 2 : 1)} km²`,
                label: t('exploration.explored'),
              },
              { value: formatNumber(pinCount), label: t('exploration.pins', { count: pinCount }) },
              {
                value: formatNumber(completedWorldCount),
                label: t('exploration.worlds', { count: completedWorldCount }),
              },
            ]}
          />
          <AchievementGrid achievements={achievements} />
          {cellCount > 0 && (
            <ListGroup footer={t('exploration.privacy')}>
              <ListRow
                title={t('exploration.erase.action')}
                isDestructive
                onPress={() => void eraseCells()}
              />
            </ListGroup>
          )}
        </>
      )}
    </QueryView>
  );
}
