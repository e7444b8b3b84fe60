import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState, GuestState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { PrivateZoneCard } from '../../components/privateZones/PrivateZoneCard';
import { ZONE_HUE } from '../../components/privateZones/ZoneMarker';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/routes';
import { PRIVATE_ZONE_RULES } from '../../services/privateZones/privateZones';
import { privateZoneStore } from '../../stores/privateZoneStore';

export function PrivateZonesScreen({ navigation }: ScreenProps<'PrivateZones'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const zones = useAppStore(privateZoneStore, (state) => state.zones);
  const isAtLimit = zones.length >= PRIVATE_ZONE_RULES.maxZoneCount;
  const introduction = {
    icon: 'shield-home',
    hue: ZONE_HUE,
    title: t('privateZones.emptyTitle'),
    message: t('privateZones.description'),
  } as const;

  if (!isSignedIn) {
    return (
      <Screen title={t('privateZones.title')}>
        <GuestState {...introduction} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Text variant="caption" color="textSecondary" isCentered>
        {isAtLimit
          ? t('privateZones.limitReached', { count: zones.length })
          : t('privateZones.storedLocally')}
      </Text>
      <Button
        label={t('privateZones.add')}
        icon="plus"
        isDisabled={isAtLimit}
        onPress={() => navigation.navigate('PrivateZoneEditor')}
      />
    </>
  );
  return (
    <Screen title={t('privateZones.title')} footer={footer}>
      {zones.length === 0 ? (
        <EmptyState {...introduction} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {introduction.message}
        </Text>
      )}
      {zones.map((zone) => (
        <PrivateZoneCard
          key={zone.id}
          zone={zone}
          onPress={() => navigation.navigate('PrivateZoneEditor', { zone })}
        />
      ))}
    </Screen>
  );
}
