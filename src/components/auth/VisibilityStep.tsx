import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VisibilityChoice } from '../account/VisibilityChoice';
import { Screen } from '../common/Screen';
import { LocationScene } from '../onboarding/LocationScene';
import { PageHeading } from '../onboarding/PageHeading';

export function VisibilityStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header="floating"
      title={t('account.visibility.title')}
      hero={<LocationScene icon="radar" hue="green" />}
    >
      <PageHeading
        title={t('account.visibility.title')}
        message={t('account.visibility.message')}
      />
      <VisibilityChoice />
    </Screen>
  );
}
