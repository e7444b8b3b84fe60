import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import type { CheckpointProps } from './checkpointProps';
import { CheckpointStory } from './CheckpointStory';
import { ProximityCard } from './ProximityCard';

/** An unlocked checkpoint, to read again. */
export function CheckpointRecap({ world, checkpoint }: CheckpointProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header="close"
      title={t('worlds.checkpointOfTotal', {
        order: checkpoint.order,
        total: world.checkpointCount,
      })}
    >
      <ProximityCard checkpoint={checkpoint} status="unlocked" />
      <CheckpointStory checkpoint={checkpoint} />
      <Notice
        icon="puzzle-check-outline"
        title={t('worlds.solvedPuzzle')}
        message={checkpoint.puzzle?.prompt}
      />
    </Screen>
  );
}
