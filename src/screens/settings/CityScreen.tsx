import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { PageHeading } from '../../components/onboarding/PageHeading';
import { Scene } from '../../components/onboarding/Scene';
import { Skyline } from '../../components/onboarding/Skyline';
import { CityList } from '../../components/settings/CityList';
import { useFinishOnboarding } from '../../hooks/onboarding/useFinishOnboarding';
import type { ScreenProps } from '../../navigation/routes';

/** Serves Settings, and onboarding for a user who gives no location. */
export function CityScreen({
  navigation,
  route,
}: ScreenProps<'City' | 'OnboardingCity'>): ReactElement {
  const { t } = useTranslation();
  const finishOnboarding = useFinishOnboarding();
  return (
    <Screen
      header="floating"
      title={t('settings.city')}
      hero={<Scene background={<Skyline />} />}
      footer={
        route.name === 'OnboardingCity' ? (
          <Button label={t('common.continue')} onPress={finishOnboarding} />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <PageHeading title={t('settings.cityTitle')} message={t('settings.cityMessage')} />
      <CityList />
    </Screen>
  );
}
