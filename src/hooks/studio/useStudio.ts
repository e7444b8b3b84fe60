import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { listMyWorldsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY } from '../../services/api/queryClient';
import { listStudioItems, type StudioItem } from '../../services/studio/studioItems';
import { createWorldDraft } from '../../services/studio/worldDrafts';
import { studioStore } from '../../stores/studioStore';
import { showToast } from '../../utils/toast';
import { useAppStore, useStoreApi } from '../useAppStore';
import { useConfig } from '../useConfig';
import { useLocale } from '../useFormatter';

interface Studio {
  query: UseQueryResult<unknown, unknown>;
  items: StudioItem[];
  openWorld: (worldId: string) => void;
  startWorld: () => void;
}

export function useStudio(): Studio {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useRuntime();
  const locale = useLocale();
  const { maxWorldsPerCreator } = useConfig().world;
  const store = useStoreApi(studioStore);
  const edits = useAppStore(studioStore, (state) => state.editsByWorldId);
  const query = useQuery({ ...listMyWorldsOptions({ client }), ...PERSISTED_QUERY });
  const dirtyDrafts = Object.values(edits).flatMap(({ isDirty, draft }) => (isDirty ? draft : []));
  const items = listStudioItems(query.data?.items ?? [], dirtyDrafts);

  return {
    query,
    items,
    openWorld(worldId) {
      // The server's copy may be newer than an edit that was saved from this phone.
      store.getState().removeCleanEdits();
      navigation.navigate('WorldEditor', { worldId });
    },
    startWorld() {
      if (items.length >= maxWorldsPerCreator) return showToast('error', t('errors.limit_reached'));
      const draft = createWorldDraft(randomUUID(), locale);
      store.getState().removeCleanEdits();
      store.getState().updateEdit(draft, { isNew: true });
      navigation.navigate('WorldEditor', { worldId: draft.id });
    },
  };
}
