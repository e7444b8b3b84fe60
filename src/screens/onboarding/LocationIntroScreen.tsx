import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { FactRow } from '../../components/onboarding/FactRow';
import { LocationScene } from '../../components/onboarding/LocationScene';
import { PageDots } from '../../components/onboarding/PageDots';
import { PageHeading } from '../../components/onboarding/PageHeading';
import { useRequestLocationAccess } from '../../hooks/location/useRequestLocationAccess';
import { useFinishOnboarding } from '../../hooks/onboarding/useFinishOnboarding';
import type { ScreenProps } from '../../navigation/routes';

const FACTS = [
  { key: 'use', icon: 'near-me', hue: 'blue' },
  { key: 'shared', icon: 'shield-check', hue: 'green' },
  { key: 'stored', icon: 'lock', hue: 'purple' },
] as const;

export function LocationIntroScreen({
  navigation,
}: ScreenProps<'OnboardingLocation'>): ReactElement {
  const { t } = useTranslation();
  const requestAccess = useRequestLocationAccess();
  const finishOnboarding = useFinishOnboarding();
  const openCityChoice = (): void => navigation.navigate('OnboardingCity');

  async function askForLocation(): Promise<void> {
    const access = await requestAccess();
    if (access === 'granted' || access === 'approximate') finishOnboarding();
    else openCityChoice();
  }

  return (
    <Screen
      header="floating"
      title={t('onboarding.location.title')}
      hero={<LocationScene icon="navigation-variant" hue="blue" />}
      footer={
        <>
          <PageDots page={3} />
          <Button label={t('location.allow')} onPress={() => void askForLocation()} />
          <Button
            label={t('onboarding.location.chooseCity')}
            variant="plain"
            onPress={openCityChoice}
          />
        </>
      }
    >
      <PageHeading title={t('onboarding.location.title')} />
      {FACTS.map(({ key, ...fact }) => (
        <FactRow
          key={key}
          {...fact}
          {...t(`onboarding.location.${key}`, { returnObjects: true })}
        />
      ))}
    </Screen>
  );
}
