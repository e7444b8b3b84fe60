import type { ReactElement } from 'react';
import { WorldLoader } from '../../components/worlds/WorldLoader';
import { WorldOverview } from '../../components/worlds/WorldOverview';
import type { ScreenProps } from '../../navigation/routes';

export function WorldScreen({ route }: ScreenProps<'World'>): ReactElement {
  return (
    <WorldLoader worldId={route.params.worldId} isPreview={false}>
      {(world, { refetch }) => (
        <WorldOverview world={world} isPreview={false} onRefresh={refetch} />
      )}
    </WorldLoader>
  );
}
