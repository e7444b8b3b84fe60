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
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import type { AccountData } from '../../services/api/generated';
import { getMyDataOptions } from '../../services/api/generated/@tanstack/react-query.gen';

export function MyDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { client, services } = useRuntime();
  const isSignedIn = useIsSignedIn();
  // The response is large and rate-limited: fetch it once per visit and drop it afterwards.
  const query = useQuery({
    ...getMyDataOptions({ client }),
    enabled: isSignedIn,
    staleTime: Infinity,
    gcTime: 0,
  });
  const exportMutation = useMutation({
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
      onRefresh={isSignedIn ? query.refetch : undefined}
      footer={
        data && (
          <Button
            icon="export-variant"
            label={t('myData.export')}
            isLoading={exportMutation.isPending}
            onPress={() => exportMutation.mutate(data)}
          />
        )
      }
    >
      {isSignedIn ? (
        <QueryView query={query} isCompact>
          {({ sections }) => (
            <>
              <Card isFlush>
                <EmptyState
                  isCompact
                  icon="shield-account"
                  hue="teal"
                  title={t('myData.heading')}
                  message={t('myData.summary')}
                />
              </Card>
              <ServerData sections={sections} />
            </>
          )}
        </QueryView>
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
