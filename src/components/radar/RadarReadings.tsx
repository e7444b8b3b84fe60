import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePresenceStatus } from '../../hooks/radar/usePresence';
import { useConfig } from '../../hooks/useConfig';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Radar } from '../../services/api/generated';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { Text } from '../common/Text';
import { MoodPicker } from './MoodPicker';
import { RadarSkeleton } from './RadarSkeleton';
import { RadarSummary } from './RadarSummary';
import { TopCategories } from './TopCategories';

/** The mood input, or the reason why the user has none. */
function Participation({ storedMood }: { storedMood: number | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = usePresenceStatus();
  if (useIsOffline()) {
    return (
      <Notice
        icon="clock-outline"
        title={t('radar.offlineTitle')}
        message={t('radar.offlineMessage')}
      />
    );
  }
  switch (status) {
    case 'invisible':
      return (
        <Notice
          icon="incognito"
          title={t('radar.invisibleTitle')}
          message={t('radar.invisibleMessage')}
          onPress={() => navigation.navigate('Settings')}
        />
      );
    case 'privateZone':
      return (
        <Notice
          icon="shield-home-outline"
          title={t('radar.privateZoneTitle')}
          message={t('radar.privateZoneMessage')}
        />
      );
    case 'suspended':
      return <Notice icon="account-lock-outline" title={t('errors.account_suspended')} />;
    default:
      return <MoodPicker storedMood={storedMood} />;
  }
}

export function RadarReadings({ query }: { query: UseQueryResult<Radar, unknown> }): ReactElement {
  const { t } = useTranslation();
  const { minUsersPerCell } = useConfig().radar;
  return (
    <QueryView query={query} isCompact skeleton={<RadarSkeleton />}>
      {(radar) => (
        <>
          <RadarSummary radar={radar} />
          <TopCategories categories={radar.topCategories} />
          <Participation storedMood={radar.myMood} />
          <Row justify="center">
            <Icon name="incognito" size={16} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t('radar.groupNote', { count: minUsersPerCell })}
            </Text>
          </Row>
        </>
      )}
    </QueryView>
  );
}
