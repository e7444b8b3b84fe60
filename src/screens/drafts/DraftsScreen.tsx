import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { Screen } from '../../components/common/Screen';
import { DraftList } from '../../components/drafts/DraftList';
import { useDraftCount } from '../../hooks/drafts/useDraftCount';
import { useLocationGate } from '../../hooks/location/useLocationGate';
import { useLocationAccess } from '../../hooks/location/usePosition';
import type { ScreenProps } from '../../navigation/routes';

export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>): ReactElement {
  const { t } = useTranslation();
  const draftCount = useDraftCount();
  const hasLocation = useLocationAccess() === 'granted';
  const requireLocation = useLocationGate();

  if (draftCount === 0) {
    return (
      <Screen title={t('drafts.title')}>
        <EmptyState
          icon="cloud-check-outline"
          hue="green"
          title={t('drafts.emptyTitle')}
          message={t('drafts.emptyMessage')}
          action={{
            label: t('drafts.backToMap'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('drafts.title')}>
      <OfflineNotice message={t('drafts.offlineMessage')} />
      {!hasLocation && (
        <Notice
          icon="crosshairs-off"
          title={t('drafts.locationTitle')}
          message={t('drafts.locationMessage')}
          onPress={() => requireLocation('posting')}
        />
      )}
      <DraftList />
    </Screen>
  );
}
