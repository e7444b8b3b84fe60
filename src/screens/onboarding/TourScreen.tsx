import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { FactRow } from '../../components/onboarding/FactRow';
import { PageDots } from '../../components/onboarding/PageDots';
import { PageHeading } from '../../components/onboarding/PageHeading';
import { PinCallout } from '../../components/onboarding/PinCallout';
import { Scene, SceneItem } from '../../components/onboarding/Scene';
import { StreetMap } from '../../components/onboarding/StreetMap';
import { PinMarker } from '../../components/pins/PinMarker';
import type { ScreenProps } from '../../navigation/routes';

const MARKERS = [
  { category: 'meetup', left: '36%', top: '14%', freshness: 0.9 },
  { category: 'food', left: '86%', top: '16%', freshness: 0.7 },
  { category: 'flooding', left: '12%', top: '76%', freshness: 0.5 },
  { category: 'market', left: '52%', top: '84%', freshness: 0.3 },
  { category: 'event', left: '89%', top: '74%', freshness: 1 },
] as const;

const FACTS = [
  { key: 'drop', icon: 'map-marker-plus', hue: 'orange' },
  { key: 'confirm', icon: 'eye-check', hue: 'cyan' },
  { key: 'explore', icon: 'flag-variant', hue: 'purple' },
] as const;

export function TourScreen({ navigation }: ScreenProps<'OnboardingTour'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header="floating"
      title={t('onboarding.tour.title')}
      hero={
        <Scene background={<StreetMap />}>
          {MARKERS.map(({ left, top, ...marker }, index) => (
            <SceneItem key={marker.category} left={left} top={top} order={index + 1}>
              <PinMarker {...marker} size={44} />
            </SceneItem>
          ))}
          <SceneItem left="50%" top="49%">
            <PinCallout
              category="traffic"
              {...t('onboarding.examples.traffic', { returnObjects: true })}
            />
          </SceneItem>
        </Scene>
      }
      footer={
        <>
          <PageDots page={2} />
          <Button
            label={t('common.continue')}
            onPress={() => navigation.navigate('OnboardingLocation')}
          />
        </>
      }
    >
      <PageHeading title={t('onboarding.tour.title')} />
      {FACTS.map(({ key, ...fact }) => (
        <FactRow key={key} {...fact} {...t(`onboarding.tour.${key}`, { returnObjects: true })} />
      ))}
    </Screen>
  );
}
