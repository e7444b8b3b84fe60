import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { CheckpointChallenge } from '../../components/worlds/CheckpointChallenge';
import type { CheckpointProps } from '../../components/worlds/checkpointProps';
import { CheckpointRecap } from '../../components/worlds/CheckpointRecap';
import { PendingWorld, WorldLoader } from '../../components/worlds/WorldLoader';
import type { ScreenProps } from '../../navigation/routes';

function OpenCheckpoint(props: CheckpointProps): ReactElement {
  // Fixed on opening: the refetch after an unlock must not replace its celebration or its retry.
  const [isRecap] = useState(props.checkpoint.state === 'unlocked');
  return isRecap ? <CheckpointRecap {...props} /> : <CheckpointChallenge {...props} />;
}

export function CheckpointScreen({ route }: ScreenProps<'Checkpoint'>): ReactElement {
  const { t } = useTranslation();
  const { worldId, isPreview, checkpointId } = route.params;
  return (
    <WorldLoader worldId={worldId} isPreview={isPreview}>
      {(world, query) => {
        const checkpoint = world.checkpoints.find(({ id }) => id === checkpointId);
        if (checkpoint && checkpoint.state !== 'locked')
          return (
            <OpenCheckpoint
              key={checkpointId}
              world={world}
              checkpoint={checkpoint}
              isPreview={isPreview}
            />
          );
        // A locked checkpoint's story arrives with the refetch that follows the previous unlock.
        if (query.isFetching || query.error) return <PendingWorld query={query} />;
        return (
          <Screen header="close">
            <EmptyState
              icon="lock"
              hue="gray"
              title={t(checkpoint ? 'errors.out_of_order' : 'errors.not_found')}
            />
          </Screen>
        );
      }}
    </WorldLoader>
  );
}
