import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { LocationSteps } from '../../components/location/LocationSteps';
import { FactRow } from '../../components/onboarding/FactRow';
import { LocationScene } from '../../components/onboarding/LocationScene';
import { PageHeading } from '../../components/onboarding/PageHeading';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useResumeAction } from '../../hooks/auth/useResumeAction';
import { useLocationAccess } from '../../hooks/location/usePosition';
import { useRequestLocationAccess } from '../../hooks/location/useRequestLocationAccess';
import type { ScreenProps } from '../../navigation/routes';
import { locationStore } from '../../stores/locationStore';

const SCENES = {
  undetermined: { icon: 'navigation-variant', hue: 'blue' },
  denied: { icon: 'map-marker-off', hue: 'red' },
  approximate: { icon: 'crosshairs-question', hue: 'amber' },
  disabled: { icon: 'crosshairs-off', hue: 'gray' },
} as const;

export function LocationHelpScreen({
  navigation,
  route,
}: ScreenProps<'LocationHelp'>): ReactElement {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const requestAccess = useRequestLocationAccess();
  const access = useLocationAccess();
  const problem = access === null || access === 'granted' ? 'undetermined' : access;

  useResumeAction(
    'afterLocationAccess',
    () => stores.get(locationStore).getState().access === 'granted',
  );
  useEffect(() => {
    if (access === 'granted') navigation.goBack();
  }, [access, navigation]);

  return (
    <Screen
      header="floating"
      title={t(`location.titles.${problem}`)}
      hero={<LocationScene {...SCENES[problem]} isMuted={problem !== 'undetermined'} />}
      footer={
        problem === 'undetermined' ? (
          <Button label={t('location.allow')} onPress={() => void requestAccess()} />
        ) : (
          <Button
            label={t('common.openSettings')}
            icon="cog"
            onPress={() => void services.system.openSettings()}
          />
        )
      }
    >
      <PageHeading
        title={t(`location.titles.${problem}`)}
        message={t(`location.purposes.${route.params.purpose}`)}
      />
      <Card gap="md">
        {problem === 'undetermined' ? (
          <FactRow
            icon="shield-check"
            hue="green"
            {...t('onboarding.location.use', { returnObjects: true })}
          />
        ) : (
          <LocationSteps problem={problem} />
        )}
      </Card>
    </Screen>
  );
}
