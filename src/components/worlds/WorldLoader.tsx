import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorld, type WorldParams, type WorldQuery } from '../../hooks/worlds/useWorld';
import { isNotFound } from '../../services/api/errors';
import type { WorldDetail } from '../../services/api/generated';
import { EmptyState, ErrorState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { WorldDetailSkeleton } from './WorldSkeletons';

function MissingWorld(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="flag-variant-off"
        hue="gray"
        title={t('worlds.missingTitle')}
        message={t('worlds.missingMessage')}
        action={{
          label: t('worlds.findAnother'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Worlds' })),
        }}
      />
    </Screen>
  );
}

/** The screen of a World's query that is loading or has failed. */
export function PendingWorld({ query }: { query: WorldQuery }): ReactElement {
  return (
    <Screen>
      {query.error && !query.isFetching ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <WorldDetailSkeleton />
      )}
    </Screen>
  );
}

interface WorldLoaderProps extends WorldParams {
  /** Returns a whole `Screen`, because its header and footer depend on the World. */
  children: (world: WorldDetail, query: WorldQuery) => ReactElement;
}

export function WorldLoader({ children, ...params }: WorldLoaderProps): ReactElement {
  const query = useWorld(params);
  if (isNotFound(query.error)) return <MissingWorld />;
  return query.data ? children(query.data, query) : <PendingWorld query={query} />;
}
