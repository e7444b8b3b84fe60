import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorldEditor, type WorldEditor } from '../../hooks/studio/useWorldEditor';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { StudioGuestView } from './StudioGuestView';

interface EditorLoaderProps {
  worldId: string;
  children: (editor: WorldEditor) => ReactElement;
}

function SignedInLoader({ worldId, children }: EditorLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { editor, query } = useWorldEditor(worldId);
  if (editor) return children(editor);
  return (
    <Screen title={t('studio.title')}>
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

/** Shows a guest, loading or error screen until the phone or the server has the World. */
export function EditorLoader(props: EditorLoaderProps): ReactElement {
  return useIsSignedIn() ? <SignedInLoader {...props} /> : <StudioGuestView />;
}
