import { useMutation, useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState, GuestState } from '../../components/common/EmptyState';
import { Card } from '../../components/common/Layout';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { PhoneData } from '../../components/myData/PhoneData';
import { ServerData } from '../../components/myData/ServerData';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { AccountData } from '../../services/api/generated';
import { getMyDataOptions } from '../../services/api/generated/@tanstack/react-query.gen';

export function MyDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { client, services } = useRuntime();
  const user = useCurrentUser();
  // The response is large and rate-limited: fetch it once per visit and drop it afterwards.
  const query = useQuery({
    ...getMyDataOptions({ client }),
    enabled: user !== null,
    staleTime: Infinity,
    gcTime: 0,
  });
  const exportation = useMutation({
    mutationFn: (data: AccountData) =>
      services.system.shareJsonFile(
        `quanh-${format(data.exportedAt, 'yyyy-MM-dd')}.json`,
        JSON.stringify(data, null, 2),
      ),
  });
  const { data } = query;

  return (
    <Screen
      title={t('myData.title')}
      onRefresh={user ? query.refetch : undefined}
      footer={
        data && (
          <Button
            icon="export-variant"
            label={t('myData.export')}
            isLoading={exportation.isPending}
            onPress={() => exportation.mutate(data)}
          />
        )
      }
    >
      {user ? (
        <>
          <Card isFlush>
            <EmptyState
              isCompact
              icon="shield-account"
              hue="teal"
              title={t('myData.heading', { name: user.displayName })}
              message={t('myData.summary')}
            />
          </Card>
          <QueryView query={query} isCompact>
            {({ sections }) => <ServerData sections={sections} />}
          </QueryView>
        </>
      ) : (
        <GuestState
          isCompact
          icon="shield-account"
          hue="teal"
          title={t('myData.guestTitle')}
          message={t('myData.guestMessage')}
        />
      )}
      <PhoneData />
    </Screen>
  );
}
