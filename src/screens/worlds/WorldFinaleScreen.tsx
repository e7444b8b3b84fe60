import type { ReactElement } from 'react';
import { WorldFinale } from '../../components/worlds/WorldFinale';
import { PendingWorld, WorldLoader } from '../../components/worlds/WorldLoader';
import type { ScreenProps } from '../../navigation/routes';

export function WorldFinaleScreen({ route: { params } }: ScreenProps<'WorldFinale'>): ReactElement {
  return (
    <WorldLoader {...params}>
      {(world, query) =>
        // The epilogue arrives with the refetch that follows the last unlock.
        world.epilogue === null && (query.isFetching || query.error) ? (
          <PendingWorld query={query} />
        ) : (
          <WorldFinale world={world} isPreview={params.isPreview} />
        )
      }
    </WorldLoader>
  );
}
