import type { ReactElement } from 'react';
import { useWorldEditor, type WorldEditor } from '../../hooks/studio/useWorldEditor';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

interface EditorLoaderProps {
  worldId: string;
  children: (editor: WorldEditor) => ReactElement;
}

/** Shows a loading or error screen until the phone or the server has the World. */
export function EditorLoader({ worldId, children }: EditorLoaderProps): ReactElement {
  const { editor, query } = useWorldEditor(worldId);
  if (editor) return children(editor);
  return (
    <Screen>
      <QueryView
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={160} />
            <SkeletonBlock height={52} />
            <SkeletonBlock height={104} />
            <SkeletonBlock height={220} />
          </Skeleton>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
