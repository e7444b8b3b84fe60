import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useDraftCount } from '../../hooks/drafts/useDraftCount';
import { usePinCountInView } from '../../hooks/map/useMarkers';
import { useTiles } from '../../hooks/map/useTiles';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useInvalidate } from '../../hooks/useInvalidate';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { mapStore } from '../../stores/mapStore';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { HeatmapLegend } from '../heatmap/HeatmapLegend';
import { TimeMachinePill } from '../timeMachine/TimeMachinePill';
import { StatusPill } from './StatusPill';

function OfflineBanner({ tileUpdatedAt }: { tileUpdatedAt: number | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatter();
  const draftCount = useDraftCount();
  // `tileUpdatedAt` is by the phone's clock, so `useNow` only schedules the renders.
  useNow();
  const message = joinDetails(
    tileUpdatedAt === null
      ? t('map.noSavedPins')
      : t('map.pinsUpdated', { age: formatAge(tileUpdatedAt, Date.now()) }),
    draftCount > 0 && t('map.draftsWaiting', { count: draftCount }),
  );
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.offlineTitle')}
      message={message}
      onPress={draftCount > 0 ? () => navigation.navigate('Drafts') : undefined}
    />
  );
}

/** The banner's form beside a sheet, where the banner would cover the sheet's subject. */
function OfflinePill(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill>
      <Icon name="cloud-off-outline" size={18} hue="amber" />
      <Text variant="control">{t('common.offlineTitle')}</Text>
    </StatusPill>
  );
}

function LivePill({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const pinCount = usePinCountInView();
  return (
    <StatusPill>
      <Icon name="circle" size={10} color={isLoading ? 'textSecondary' : 'success'} />
      <Text variant="control">
        {isLoading
          ? t('map.loadingPins')
          : joinDetails(
              t('map.live'),
              pinCount > 0 ? t('map.pinsHere', { count: pinCount }) : t('map.noPinsHere'),
            )}
      </Text>
    </StatusPill>
  );
}

function CurrentStatus(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invalidate = useInvalidate();
  const { status, updatedAt } = useTiles();
  const isOffline = useIsOffline();
  const draftCount = useDraftCount();
  const timestamp = useAppStore(mapStore, (state) => state.timestamp);
  const isHeatmapVisible = useAppStore(mapStore, (state) => state.isHeatmapVisible);
  const hasBasemapFailed = useAppStore(mapStore, (state) => state.hasBasemapFailed);
  const hasSheet = useAppStore(mapStore, ({ sheets }) => sheets.length > 0);

  if (isOffline) return hasSheet ? <OfflinePill /> : <OfflineBanner tileUpdatedAt={updatedAt} />;
  if (status === 'failed') {
    return (
      <Notice
        tone="warning"
        icon="refresh"
        title={t('map.pinsFailed')}
        message={t('map.tapToRetry')}
        onPress={() => invalidate('getTile')}
      />
    );
  }
  if (timestamp !== null) return <TimeMachinePill timestamp={timestamp} />;
  if (isHeatmapVisible) return <HeatmapLegend />;
  if (hasSheet) return null;
  if (hasBasemapFailed) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t('map.basemapFailed')}
        message={t('map.basemapFailedMessage')}
      />
    );
  }
  if (draftCount > 0) {
    return (
      <Notice
        tone="warning"
        icon="clock-outline"
        title={t('map.draftsWaiting', { count: draftCount })}
        onPress={() => navigation.navigate('Drafts')}
      />
    );
  }
  return <LivePill isLoading={status === 'loading'} />;
}

/** Says what the map shows, or why it may be out of date. */
export function MapStatus(): ReactElement {
  return (
    <View style={[styles.status, { top: useSafeAreaInsets().top + SPACING.sm }]}>
      <CurrentStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', left: SPACING.md, right: SPACING.md, pointerEvents: 'box-none' },
});
