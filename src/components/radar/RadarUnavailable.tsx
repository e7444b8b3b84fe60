import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLocationGate } from '../../hooks/location/useLocationGate';
import { useLocationAccess } from '../../hooks/location/usePosition';
import { usePresenceStatus } from '../../hooks/radar/usePresence';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import { VisibilityChoice } from '../account/VisibilityChoice';
import { EmptyState, GuestState } from '../common/EmptyState';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

/** Explains what Radar still needs, and offers the way to provide it. */
export function RadarUnavailable(): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const access = useLocationAccess();
  const status = usePresenceStatus();
  const requireLocation = useLocationGate();
  const radius = useFormatter().formatDistance(useConfig().radar.radiusM);

  if (access !== null && access !== 'granted') {
    return (
      <EmptyState
        isCompact
        icon="crosshairs-off"
        hue="amber"
        title={t('radar.noLocationTitle')}
        message={t(`radar.noLocation.${access}`, { radius })}
        action={
          access === 'undetermined'
            ? { label: t('radar.allowLocation'), onPress: () => requireLocation('radar') }
            : { label: t('common.openSettings'), onPress: () => void system.openSettings() }
        }
      />
    );
  }
  if (status === 'undecided') {
    return (
      <>
        <Column style={styles.question}>
          <Text role="heading" variant="headline">
            {t('account.visibility.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('account.visibility.message')}
          </Text>
        </Column>
        <VisibilityChoice />
      </>
    );
  }
  if (status === 'guest') {
    return (
      <GuestState
        isCompact
        icon="radar"
        hue="green"
        title={t('radar.guestTitle')}
        message={t('radar.guestMessage')}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="crosshairs-gps"
      hue="green"
      title={t('radar.waitingTitle')}
      message={t('radar.waitingMessage')}
    />
  );
}

const styles = StyleSheet.create({ question: { paddingTop: SPACING.xs } });
