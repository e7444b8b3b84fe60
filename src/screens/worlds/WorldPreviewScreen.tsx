import { useEffect, type ReactElement } from 'react';
import { WorldLoader } from '../../components/worlds/WorldLoader';
import { WorldOverview } from '../../components/worlds/WorldOverview';
import { useStoreApi } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { worldPreviewStore } from '../../stores/worldPreviewStore';

export function WorldPreviewScreen({ route }: ScreenProps<'WorldPreview'>): ReactElement {
  const store = useStoreApi(worldPreviewStore);
  // The next preview starts from the first checkpoint.
  useEffect(() => () => store.setState({ unlockedCount: 0 }), [store]);
  return (
    <WorldLoader worldId={route.params.worldId} isPreview>
      {(world, { refetch }) => <WorldOverview world={world} isPreview onRefresh={refetch} />}
    </WorldLoader>
  );
}
