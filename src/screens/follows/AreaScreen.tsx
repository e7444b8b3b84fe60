import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Layout';
import { NameHeading } from '../../components/common/NameHeading';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { AreaCaption } from '../../components/follows/AreaCaption';
import { AreaMap } from '../../components/follows/AreaMap';
import { AreaNotifyButton } from '../../components/follows/AreaNotifyButton';
import { AreaStatus } from '../../components/follows/AreaStatus';
import { FloodHistoryCard } from '../../components/hazards/FloodHistoryCard';
import { PushPermissionNotice } from '../../components/notifications/PushPermissionNotice';
import { PinFeed } from '../../components/pins/PinFeed';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useFollowPins } from '../../hooks/follows/useFollowPins';
import { useFollows } from '../../hooks/follows/useFollows';
import type { ScreenProps } from '../../navigation/routes';
import { getFollowOptions } from '../../services/api/generated/@tanstack/react-query.gen';

const MAP_HEIGHT = 290;

export function AreaScreen({ navigation, route }: ScreenProps<'Area'>): ReactElement {
  const { t } = useTranslation();
  const { followId } = route.params;
  const { client } = useRuntime();
  const topInset = useSafeAreaInsets().top;
  const listedFollow = useFollows().data?.find(({ id }) => id === followId);
  const query = useQuery({
    ...getFollowOptions({ client, path: { id: followId } }),
    initialData: listedFollow,
    staleTime: 0,
  });
  const pins = useFollowPins(followId);
  const area = query.data;

  return (
    <Screen
      header={area ? 'floating' : 'back'}
      title={area?.label}
      hero={
        area && <AreaMap area={area} pins={pins.items} height={MAP_HEIGHT} topInset={topInset} />
      }
      trailing={
        area && (
          <>
            <AreaNotifyButton follow={area} />
            <IconButton
              variant="glass"
              icon="pencil-outline"
              label={t('follows.edit')}
              onPress={() => navigation.navigate('AreaEditor', { follow: area })}
            />
          </>
        )
      }
      onRefresh={() => Promise.all([query.refetch(), pins.query.refetch()])}
    >
      <QueryView query={query}>
        {(follow) => (
          <>
            <Column gap="sm">
              <Column>
                <NameHeading name={follow.label} />
                <AreaCaption follow={follow} />
              </Column>
              <AreaStatus follow={follow} />
            </Column>
            <OfflineNotice message={t('common.outdated')} />
            {follow.notify && <PushPermissionNotice />}
            <FloodHistoryCard center={follow} radiusM={follow.radiusM} />
            <PinFeed
              title={t('follows.currentPins')}
              pins={pins}
              empty={
                <EmptyState
                  isCompact
                  icon="weather-sunny"
                  hue="green"
                  title={t('follows.quietTitle')}
                  message={t('follows.quietMessage')}
                />
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
