import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { IconDisc } from '../../components/common/IconDisc';
import { Column } from '../../components/common/Layout';
import { ListGroup, SectionTitle } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { FeaturedWorlds } from '../../components/worlds/FeaturedWorlds';
import { WorldRow } from '../../components/worlds/WorldRow';
import { WorldListSkeleton } from '../../components/worlds/WorldSkeletons';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useNearbyCenter } from '../../hooks/location/usePosition';
import { useLocale } from '../../hooks/useFormatter';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { World, WorldSections } from '../../services/api/generated';
import { listWorldsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { arrangeSections } from '../../services/worlds/progress';

function WorldGroup({ title, worlds }: { title: string; worlds: World[] }): ReactElement | null {
  if (worlds.length === 0) return null;
  return (
    <ListGroup title={title}>
      {worlds.map((world) => (
        <WorldRow key={world.id} world={world} />
      ))}
    </ListGroup>
  );
}

function WorldList({
  sections,
  onOpenStudio,
}: {
  sections: WorldSections;
  onOpenStudio: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { inProgress, featured, nearby } = arrangeSections(sections, useLocale());
  if (inProgress.length + featured.length + nearby.length === 0) {
    return (
      <EmptyState
        icon="flag-variant"
        hue="purple"
        title={t('worlds.emptyTitle')}
        message={t('worlds.emptyMessage')}
        action={{ label: t('worlds.createFirst'), onPress: onOpenStudio }}
      />
    );
  }
  return (
    <>
      <WorldGroup title={t('worlds.inProgress')} worlds={inProgress} />
      {featured.length > 0 && (
        <Column gap="sm">
          <SectionTitle>{t('worlds.featuredSection')}</SectionTitle>
          <FeaturedWorlds worlds={featured} />
        </Column>
      )}
      <WorldGroup title={t('worlds.nearbySection')} worlds={nearby} />
      <ListGroup>
        <ListRow
          leading={<IconDisc icon="fountain-pen-tip" hue="purple" isSolid isSquare />}
          title={t('worlds.studioTitle')}
          subtitle={t('worlds.studioMessage')}
          onPress={onOpenStudio}
        />
      </ListGroup>
    </>
  );
}

export function WorldsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useRuntime();
  const requireSignIn = useSignInGate();
  const query = useQuery({
    ...listWorldsOptions({ client, query: useNearbyCenter() }),
    placeholderData: keepPreviousData,
  });
  const openStudio = (): void => requireSignIn(() => navigation.navigate('Studio'));
  return (
    <Screen
      header="tab"
      title={t('tabs.Worlds')}
      trailing={
        <IconButton icon="fountain-pen-tip" label={t('studio.title')} onPress={openStudio} />
      }
      onRefresh={query.refetch}
    >
      {query.data && <OfflineNotice message={t('worlds.offlineMessage')} />}
      <QueryView query={query} skeleton={<WorldListSkeleton />}>
        {(sections) => <WorldList sections={sections} onOpenStudio={openStudio} />}
      </QueryView>
    </Screen>
  );
}
